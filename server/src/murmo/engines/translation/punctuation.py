"""Restores the punctuation that chat text leaves out."""

import regex

_INTERJECTION = (
    r"(?:yes|yeah|oh|hey|hi|hello|ok|okay|well|sorry|thanks|wow|sure|no(?= (?:i|it's|thanks)\b))"
)
_PRONOUN = r"(?:i|you|he|she|it|we|they|there|this|that|these|those)"
_SUBJECT = rf"(?:{_PRONOUN}|the|my|your|his|her|our|their|(?:any|some|every)(?:one|body|thing))"
_AUXILIARY = (
    r"(?:(?:is|are|was|were|do|does|did|has|have|had|could|would|should|must)(?:n't)?"
    r"|am|can|can't|will|won't|shall|may)"
)
_QUESTION_WORD = r"(?:what|where|when|why|who|whom|whose|which|how)"
_SENTENCE_ADVERB = (
    r"(?:ah|all right|alright|anyway|besides|for (?:example|instance)|(?:un)?fortunately|frankly"
    r"|honestly|however|in fact|listen|look|luckily|meanwhile|otherwise|sadly|to be honest"
    r"|no(?= (?:it|he|she|we|they|you|that)\b))"
)
_LEAD_IN = rf"(?:(?:{_INTERJECTION}|and|but|or|so|now|then|X\d+),? )*(?:\w+, |if [^,]+, )?"

_ENGLISH_QUESTIONS = (
    # Before a verb, the subject was dropped: "didn't know that", "should be fine".
    r"(?:is|are|was|were|does|did|has|could|would|should)(?:n't)? "
    r"(?!(?:be|been|have|get|got|know|think|see|want|mean|even|just|going)\b)",
    # A form of address comes first: "Adrian can I have the plate".
    rf"(?!{_SUBJECT}\b|{_QUESTION_WORD}\b|so\b|n(?:either|or)\b)\w+ "
    r"(?:(?:can|could|will|would|shall|should|did|are) (?:i|you|we)|do (?:you|we)) \w",
    rf"(?:am|can|can't|will|won't|shall|may|must) (?:{_SUBJECT}\b|(?-i:\p{{Lu}}))",
    # "Do it" and "have the cake" are commands.
    r"(?:do|don't|have|haven't|had) (?:i|you|we|they|people)\b",
    rf"(?:(?:at|in|to|for|with|from|since) )?{_QUESTION_WORD}"
    rf"(?:'(?:s|re|d|ll)\b|$| about\b| if\b| not\b|(?: (?!{_PRONOUN}\b|an?\b)[\w']+){{0,3}} "
    rf"{_AUXILIARY}\b)",
    rf"(?:who|what) (?!{_SUBJECT}\b|an?\b)",
    r"how (?:much|many|long|often|come)\b",
    rf".*, (?:{_AUXILIARY} {_PRONOUN}|don't you think|right|okay|ok|huh|hmm)$",
    # Speech and chat drop the auxiliary.
    r"(?:why|where|what) you (?:\w+ing\b|at$)",
    r"(?:you )?want (?:to|me|some|an?) |you (?:ok|okay|all right|there|sure|ready|free|coming)\b",
    r"you (?:think|mean|wanna|gonna|ever|still (?:there|up|coming))\b",
    r"any(?:one|body) (?:want|know|have|seen|up for|free|else)|any (?:news|ideas?|plans|chance)\b",
)
_QUESTION_STARTS = {
    "en": rf"{_LEAD_IN}(?:{'|'.join(_ENGLISH_QUESTIONS)})",
    "de": r"(?:wer|was|wann|wo|wohin|woher|warum|wieso|wie|welche[rsnm]?|\w+st du|\w+t ihr)\b",
    "es": r"¿|(?:dónde|adónde|cuándo|cómo|quién|cuál|cuánt[oa]s?|por qué|a qué)\b",
    "fr": r"(?:où|pourquoi|comment|combien|(?:qu')?est-ce|\w+-(?:tu|t-il|t-elle))\b",
    "pt": r"(?:onde|aonde|cadê|quem|qual|quais|quant[oa]s|por que|que horas|será que)\b",
}
_QUESTION_PATTERNS = {
    language: regex.compile(pattern, regex.IGNORECASE)
    for language, pattern in _QUESTION_STARTS.items()
}

_MISSING_COMMA_PATTERNS = tuple(
    regex.compile(pattern, regex.IGNORECASE)
    for pattern in (
        rf"^{_INTERJECTION}(?= (?!there\b){_PRONOUN}\b| {_QUESTION_WORD}\b| {_AUXILIARY} )",
        r"^(?:yes|yeah|well(?! done| said| played)|okay|come on|by the way|actually)(?= \w+ \w)",
        rf"^{_SENTENCE_ADVERB}(?= {_SUBJECT}\b[\w']* \w)",
        # A form of address: "thanks Tom".
        r"^(?:thanks|thank you)(?: so much| very much)?"
        r"(?= (?!again|all|both|too|anyway|much)\w+$)",
        # The end of an opening clause: "if it rains we stay home".
        rf"^(?:if|when|whenever|although|unless|as soon as) {_SUBJECT}(?: [\w']+){{1,8}}?"
        r"(?<!\b(?:that|think|know|said|say|what|and|if))(?= (?:i|we|he|she|they|please)\b)",
        # A tag question: "you like it, don't you".
        rf"(?<=\w+ \w+)(?<!\b{_QUESTION_WORD}\b.*)"
        r"(?= (?:\w+n't (?:you|it|he|she|we|they)|(?:is|was|does) (?:he|she)|are (?:you|we|they)"
        r"|(?:do|did|will|would|can) (?:we|they)|don't you think|huh|hmm)$)",
        # After a negative statement the tag is positive: "you don't mind, do you".
        rf"(?<=^{_PRONOUN} \w+n't [\w' ]+)(?= (?:do|did|will|would|can|have) you$)",
        r"(?<=\w+ \w+)(?<!\b(?:a|the|my|as|even))(?= (?:sir|ma'am|though)$)",
        r"(?<=\w+ \w+ \w+)(?<!\b(?:nothing|anything|all))(?= but \w+ \w|(?<! to) please$)",
    )
)
_FULL_STOPS = {"hi": "।", "ja": "。", "zh": "。"}


def restore_punctuation(sentence: str, language: str) -> str:
    """End `sentence` with a full stop or a question mark, unless it has a final mark."""
    # A mark after a placeholder would look like part of the URL that it stands for.
    if not regex.search(r"[\w%]$(?<!X\d+)", sentence):
        return sentence
    if language == "en":
        for pattern in _MISSING_COMMA_PATTERNS:
            sentence = pattern.sub(r"\g<0>,", sentence)
    question_pattern = _QUESTION_PATTERNS.get(language)
    if question_pattern and question_pattern.match(sentence):
        return f"{sentence}?"
    return sentence + _FULL_STOPS.get(language, ".")
