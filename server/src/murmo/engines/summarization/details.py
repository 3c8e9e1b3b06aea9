"""The concrete details of a message (times, days, amounts, places) and its topic words."""

import re
from enum import Enum, auto


class DetailKind(Enum):
    TIME = auto()
    DAY = auto()
    MONEY = auto()
    PLACE = auto()
    NUMBER = auto()


Details = dict[DetailKind, frozenset[str]]

_NUMBER_WORDS = (
    "zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen "
    "fifteen sixteen seventeen eighteen nineteen twenty"
)
_DIGITS_BY_WORD = {word: str(value) for value, word in enumerate(_NUMBER_WORDS.split())}
_HOUR = r"(?:[01]?\d|2[0-3]|one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve)"
_NUMBER = (
    rf"(?:\d[\d,.]*\d|\d|{'|'.join(_NUMBER_WORDS.split()[2:])}"
    r"|thirty|forty|fifty|sixty|seventy|eighty|ninety|hundred|thousand)"
)
_MONTH = (
    r"(?:jan(?:uary)?|feb(?:ruary)?|march|april|june|july|aug(?:ust)?|sept(?:ember)?"
    r"|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)"
)
_UNIT = r"(?:min|hour|day|week|month|year|people|of |times|km|mile|more|kid|thing|percent|%)"
_VENUE = (
    r"(?:room|gate|platform|terminal|pitch|court|field|hall|floor|flat|apartment|building|ward"
    r"|table|studio|stand|bay|entrance|exit|lot)"
)
_LOCATION = (
    r"(?:station|airport|hotel|hostel|restaurant|cafe|café|pub|bar|park|office|library|school"
    r"|church|hospital|clinic|gym|beach|lake|cabin|campsite|garden|entrance|lobby|hall|centre"
    r"|center|market|museum|cinema|theatre|theater|stadium|pool|studio|garage|basement|rooftop"
    r"|terrace|trailhead|square|bridge|place|house|flat|apartment|lot|gate|room|field|pitch)"
)

# Each pattern consumes its matches, so "$20" is not also a number. Its group is the value.
_PATTERNS = [
    (kind, re.compile(pattern, re.IGNORECASE))
    for kind, pattern in (
        (DetailKind.MONEY, r"[$€£¥₹]\s?(\d[\d,.]*\d|\d)"),
        (DetailKind.MONEY, r"\b(\d+(?:\.\d)?k|\d{1,3},\d00)\b"),
        (
            DetailKind.MONEY,
            rf"\b({_NUMBER})\s?(?:[$€£]|(?:euros?|dollars?|bucks|quid|pounds|reais|eur|usd|each"
            r"|from each|a (?:head|person|night|month)"
            r"|per (?:person|head|night|month|family|child)|pp)\b)",
        ),
        (DetailKind.TIME, r"\b(\d{1,2}[:h][0-5]\d|\d{1,2}\.[0-5][05])(?:\s?[ap]\.?m\b)?"),
        (DetailKind.TIME, rf"\b({_HOUR})\s?(?:[ap]\.?m|o'clock|ish|sharp)\b"),
        (DetailKind.TIME, rf"\b((?:half|quarter) (?:past |to )?{_HOUR}|noon|midday|midnight)\b"),
        (DetailKind.TIME, rf"\b({_HOUR} (?:fifteen|thirty|forty.five))\b"),
        (DetailKind.TIME, rf"\b(?:from|between|are) ({_HOUR}) (?:to|and|till) {_HOUR}\b"),
        (DetailKind.DAY, r"\b(mon|tue|wed|thu|fri|sat|sun)(?:s|nes|rs|ur)?days?\b"),
        (DetailKind.DAY, r"\b(tue|wed|thu|fri)(?:s|rs?)?\b"),
        (DetailKind.DAY, rf"\b(?:{_MONTH}|may) (?:the )?(\d{{1,2}})(?:st|nd|rd|th)?\b"),
        (DetailKind.DAY, rf"\b(\d{{1,2}})(?:st|nd|rd|th)? (?:of )?(?:{_MONTH}|may)\b"),
        (DetailKind.DAY, r"\b(\d{1,2})(?:st|nd|rd|th)\b(?! (?:floor|birthday|time|place))"),
        (DetailKind.DAY, rf"\b(tomorrow|tonight|next (?:week|month)\w*|{_MONTH})\b"),
        (DetailKind.PLACE, rf"\b({_VENUE} (?:[a-z]?\d+[a-z]?|{_HOUR}|(?-i:[A-H])))\b"),
        (
            DetailKind.TIME,
            rf"\b(?:at|by|until|till|from|before|around|make (?:it|that)|(?:moved|pushed) to|is)"
            rf" ({_HOUR})\b(?![,.]\d| {_UNIT})",
        ),
        (
            DetailKind.PLACE,
            r"\b(?:at|in|to|outside|near|booked|try) (?:the )?(?-i:([A-Z][\w'é]+(?: [A-Z]\w+)*))",
        ),
        (
            DetailKind.PLACE,
            rf"\b(?:at|in|to|outside|behind|from|by) (?:the|my|our) ((?:\w+ ){{0,2}}{_LOCATION})\b",
        ),
        (DetailKind.PLACE, r"\bat (mine|ours)\b"),
        (DetailKind.NUMBER, rf"\b({_NUMBER})\b"),
    )
]

_STOP_WORDS = """
about actually after afternoon again ago all already also always and another any anybody anyone
anything anyway are aren around back bad because been before being best better big bit booked both
but came can cannot change changed come coming confirmed cool correction could couldn day days did
didn does doesn doing don done down each earlier else even evening ever every everybody everyone
everything few final fine first folks for from fyi get gets getting going gonna good got great
guys had haha half has hasn have haven having heads hello her here hers hey him his hmm hour hours
how instead into isn its just keep know last later let lets like little lol look looks lot love
made make many may maybe mean meant might mine minutes more morning most move moved much must need
needs never new next nice night nobody nope not nothing now off okay omg once one only other our
ours out over people perfect plan plans please pls pretty probably put quick quite rather really
reminder right said same say says scratch see shall she should since some somebody someone
something soon sorry sounds still such sure take tell than thank thanks that the their them then
there these they thing things think this those though thought till time today told too until
update very wait want wants was wasn way week well were what when where which while who whole why
will with won work works would wow yeah yep yes yet you your yours
"""
_STOP_WORD_SET = frozenset(_STOP_WORDS.split())
# Chinese and Japanese have no spaces, so two characters count as a word.
_WORD = re.compile(r"[\u3040-\u9fff]{2}|[^\W\d_]{3,}")
_SUFFIX = re.compile(r"(?<=\w{3})(?:ings?|ed|es|(?<!s)s|e)$")


def extract_details(text: str) -> tuple[Details, str]:
    """Return the details of `text` by kind, and the rest of the text."""
    details: Details = {}
    for kind, pattern in _PATTERNS:
        if matches := pattern.findall(text):
            values = frozenset(_normalize_value(match) for match in matches)
            details[kind] = details.get(kind, frozenset()) | values
            # Place names also identify the topic.
            if kind is not DetailKind.PLACE:
                text = pattern.sub(" ", text)
    return details, text


def extract_topic_words(text: str) -> frozenset[str]:
    """Return the stems of the content words in `text`."""
    words = (word for word in _WORD.findall(text.lower()) if word not in _STOP_WORD_SET)
    return frozenset(_SUFFIX.sub("", word) for word in words)


def _normalize_value(value: str) -> str:
    value = value.lower().removesuffix(":00").removesuffix("'s")
    return _DIGITS_BY_WORD.get(value, value)
