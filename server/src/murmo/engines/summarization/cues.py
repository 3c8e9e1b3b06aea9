"""English phrases that signal what a message does: decide, change, ask, chat."""

import re
from enum import Enum, auto


class Cue(Enum):
    DECISION = auto()
    CHANGE = auto()
    CANCELLATION = auto()
    OBSTACLE = auto()
    OBLIGATION = auto()
    REQUEST = auto()
    COMMITMENT = auto()
    LOGISTICS = auto()
    PAYMENT = auto()
    ANNOUNCEMENT = auto()
    NEWS = auto()
    GROUP = auto()
    FUTURE = auto()
    CONSEQUENCE = auto()
    PROPOSAL = auto()
    QUESTION = auto()
    SMALL_TALK = auto()
    ANECDOTE = auto()
    REACTION = auto()


_PHRASES = {
    Cue.DECISION: r"""
        decided|decision|agreed on|settled|confirmed|final(?:ly booked|ised|ized)?(?= ?[:,] | plan
        | answer| time| date| count| price| version| number| decision)|booked|reserved|ordered
        |locked in|official(?:ly)?|it is(?= ?[.,!:]| then|$)|going with|go with|approved|signed
        |we're (?:doing|going|meeting|leaving|staying|getting|taking)|wins|voted|chose|picked
        |sorted|all set|scheduled|bought""",
    Cue.CHANGE: r"""
        change of \w+|changed?|changing|instead|(?:moved?|moving|pushed|pushing|bumped|shifted)
        (?: \w+){0,4} (?:to|back|up|forward)|(?:been|got|is|has|was) moved|reschedul\w+|postpon\w+
        |switch(?:ed|ing)?|swapped|scra(?:tch|p) (?:that|the)|correction|i meant|typo|after all
        |make (?:it|that) (?:\S*\d\w*|\w+day)|my (?:bad|mistake)|i was wrong|(?:ignore|forget|disregard) (?:that
        |my|what|the)|new (?:plan|time|date|venue|place|price|total|address|code|deadline)|no longer
        |(?:is|are|it's|'re) now|now (?:at|on|in|it's|costs?|starts?|leaves?|lands?)|update[d:]
        |update(?=[:, ])|revised|delayed|brought forward|rebooked|(?:went|gone) (?:up|down)
        |extended|(?<=, )not (?:at |on |the |in )?(?:[$€£]?\d+\w*|\w+day)|^(?:\w+,? )?actually
        |turns out|plan b|rather than|same (?:time|hours|place|day|night|spot)|slip(?:s|ped)|oops|forgot
        (?= the| to (?:add|include|count))|in the end|(?:back|forward) (?:a|one|two|an) (?:day|week
        |hour)|(?:can|could) only|earliest|double.booked|messed up|mix(?:ed)?.up|misread|wrong (?:day
        |date|time|address|number)|(?:down|up|cut|dropped|raised|trimmed) (?:us |it )?to [$€£]?\d\w*
        |now(?= ?[,.]| not|$)|scra(?:tch|p)(?:ped)?|replac\w+|taking over""",
    Cue.CANCELLATION: r"""
        cancel\w*|called off|(?:is|are|'s) off(?=[.,!]|$)|not happening|fell through|never ?mind
        |no need|(?:don't|no longer) need|don't bother|dropp(?:ed|ing) out|pulled out""",
    Cue.OBSTACLE: r"""
        (?:can't|cannot|can not|won't|not going to) (?:do|make|come|drive|host|be)|(?:doesn't|won't
        |does not|don't) work|fully booked|sold out|(?:is|are|'s|'re) (?:closed|full|shut|taken)
        |no good|clash\w*|(?:i'm|we're) (?:away|busy|working)|shut down
        |(?:not |un)available|too (?:early|late|expensive|pricey|far|small)""",
    Cue.OBLIGATION: r"""
        must|ha(?:ve|s) to|needs?|deadline|due|required?|mandatory|make sure|remember to|reminder
        |(?:don't|do not) (?:forget|use|park|tell|mention|bring|say|post|touch|leave|be late)
        |bring|rsvp|no later than|at the latest|by (?:\w+day|tomorrow|tonight|noon|the \d+\w*
        |(?:the )?end of)|otherwise|or (?:we|you|they)(?:'ll)? (?:lose|can't|won't|miss)|urgent
        |asap|not allowed|remember(?! when| that time)|banned|everyone (?:should|brings?)""",
    Cue.REQUEST: r"""
        please|pls|plz|(?:can|could|would|will) (?:you|u|someone|somebody|everyone|one of you)
        |need (?:you|your|someone|a volunteer)|let me know|send me|you're (?:on|in charge|down)
        |your turn|are you (?:able|ok|okay|still|free|in|coming)|do you mind|waiting (?:on|for) you
        |you (?:still )?(?:need|have to|owe|haven't)""",
    Cue.COMMITMENT: r"""
        (?:i'll|i will|i can|i'm|will|is going to) (?:bring|driv|pick|book|tak|cover|handl|send|pay
        |host|order|collect|organi[sz]|cook|mak|do)\w*""",
    Cue.LOGISTICS: r"""
        meet(?:ing)?|starts?|leav(?:e|es|ing)|depart\w*|arriv\w+|land(?:s|ing)|pick.?up|kick.?off
        |check.?in|appointment|reservation|flight|train|bus|address|code|password|keys?|tickets?
        |venue|exam|rehearsal|practice|delivery|inspection|closed|shut off|parking|forms?""",
    Cue.PAYMENT: r"""
        pay(?:ment|ing)?|paid|owes?|costs?|deposit|transfer|rent|bill|fees?|refund\w*|budget|total
        |invoice|price|quote|comes to|chip in|venmo|per person|split""",
    Cue.ANNOUNCEMENT: r"""
        (?:good|bad|big|great|sad|some|the) news|news(?=[:,!])|heads.?up|fyi|important|announce\w*
        |just so (?:you|everyone)|(?:please )?note(?=:| that)|psa|to (?:recap|confirm|sum up)|recap
        |just (?:heard|found out)|warning|so you (?:all )?know|wanted (?:you all|to tell|to let)""",
    Cue.NEWS: r"""
        engaged|pregnant|(?:a|the) baby|was born|gave birth|married|passed away|died|funeral
        |hospital|surgery|operation|diagnos\w+|discharged|accident|injur\w+|fractur\w+|sprain\w*
        |broke (?:my|his|her|down|up)|broken|allerg\w+|got (?:the|a new) (?:job|offer|grant|visa
        |flat|house|part|contract|funding)|promot(?:ed|ion)|accepted|resign\w*|quit|laid off
        |retir\w+|is joining|heart attack|stroke|cancer|covid|flu|fever|sick|ambulance|a&e
        |(?:had|having) (?:a|an|the) (?:fall|girl|boy|twins)|it's a (?:girl|boy)|expecting|adopt\w+
        |graduat(?:ed|ing)|missing|last day|moving (?:out|away|abroad)|(?:i'm|we're) moving to|we won|qualified
        |passed (?:my|his|her|the)|results?|stolen|broken into|leak\w*|flood\w*|outage|strike
        |tested positive|emergency|new (?:job|manager|coach|teacher)|stepping down|proposed""",
    Cue.GROUP: r"we|us|our|every(?:one|body)|you all|all of you|y'all|let's|each",
    Cue.FUTURE: r"""
        will|\w+'ll|won't|going to|(?:is|are|'s|'re) (?:coming|arriving|visiting|hosting|happening)
        |start(?:s|ing)|until|from next|(?:this|next) (?:week|weekend|month)""",
    Cue.CONSEQUENCE: r"""
        (?<=\w, )so|(?<=\w )so (?:i|we|no|it|you|the|every\w+|don't|please)|because|that means""",
    Cue.PROPOSAL: r"""
        (?:how|what) about|what if|shall we|should we|(?:we|i) could|could we|maybe|perhaps|might
        |thinking(?: of| about)?|suggest|tentative\w*|pencil\w*|for now|probably|not sure|i guess
        |roughly|i vote|i'd (?:prefer|rather|say)|options?""",
    Cue.SMALL_TALK: r"""
        lol|lmao|(?:ha){2,}h?|hehe|omg|congrat\w+|thanks|thank you|good (?:morning|night|luck)
        |can't wait|so (?:cute|excited|happy|sorry|good|funny)|love (?:it|that|this|you)|classic
        |anyone (?:else|watch\w*|seen?)|did (?:you|anyone) (?:see|watch|catch)|remember when|meme
        |last (?:night|time|year)|yesterday|works for me|fine (?:by|with|for) me|sounds good|noted
        |see you|jealous|kidding|joking|i swear|literally|honestly|my (?:cat|dog)|unrelated|random
        |off topic|as always|as usual|apparently|will do|i wish|happy \w+day""",
    Cue.ANECDOTE: r"""
        ^i(?:'ve)? (?:just |still |once |already )?(?:watched|saw|spent|made|ate|had|tried|walked
        |painted|learned|dreamt|woke|slept|love|hate|miss|feel|bought)|my life|years ago""",
    Cue.REACTION: r"""
        congrat\w+|oh no+|so sorry|sorry to hear|get well|feel better|good to know|noted|got it
        |thanks?(?: you)? for (?:the (?:heads|warn|remind|update|info)\w*|letting|telling|sorting
        |organi[sz]ing|booking)|(?:great|amazing|wonderful|good|awful) news|well done|will do|on it
        |^(?:paid|sent|done|yikes|omg)|no way|that's (?:awful|terrible|huge|a shame)|poor \w+""",
}


def _compile_phrases(phrases: str) -> re.Pattern[str]:
    alternatives = re.sub(r"\n\s*", "", phrases)
    return re.compile(rf"\b(?:{alternatives})(?!\w)")


_PATTERNS = {cue: _compile_phrases(phrases) for cue, phrases in _PHRASES.items()}
_LAUGHTER = re.compile("[😂🤣😆😅😜😛🙃💀😭😍]")
_QUESTION = re.compile(r"\?\W*$|^(?:who|what|when|where|why|how|is|are|does|did|anyone)\b[^.!:]*$")


def find_cues(text: str) -> frozenset[Cue]:
    text = text.lower().replace("’", "'")
    cues = {cue for cue, pattern in _PATTERNS.items() if pattern.search(text)}
    if _LAUGHTER.search(text):
        cues.add(Cue.SMALL_TALK)
    if _QUESTION.search(text):
        cues.add(Cue.QUESTION)
    return frozenset(cues)
