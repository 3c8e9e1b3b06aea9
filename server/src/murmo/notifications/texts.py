"""The words of a notification, in each interface language."""

from typing import NamedTuple

from murmo.core.text import GRAPHEME_PATTERN
from murmo.engines.languages import ENGLISH

MAX_EXCERPT_CODE_POINTS = 200
"""Push networks limit a payload to about 4 KB."""


class Texts(NamedTuple):
    voice_message: str
    friend_request: str
    friend_accepted: str
    edition_title: str
    edition_body: str
    incoming_call: str
    incoming_video_call: str
    missed_call: str
    missed_video_call: str


TEXTS_BY_LANGUAGE = {
    "en": Texts(
        voice_message="Voice message",
        friend_request="Sent you a friend request",
        friend_accepted="Accepted your friend request",
        edition_title="Your Edition is here",
        edition_body="Look back at your week",
        incoming_call="Incoming call",
        incoming_video_call="Incoming video call",
        missed_call="Missed call",
        missed_video_call="Missed video call",
    ),
    "es": Texts(
        voice_message="Mensaje de voz",
        friend_request="Te envió una solicitud de amistad",
        friend_accepted="Aceptó tu solicitud de amistad",
        edition_title="Llegó tu Edición",
        edition_body="Repasa tu semana",
        incoming_call="Llamada entrante",
        incoming_video_call="Videollamada entrante",
        missed_call="Llamada perdida",
        missed_video_call="Videollamada perdida",
    ),
    "pt": Texts(
        voice_message="Mensagem de voz",
        friend_request="Enviou um pedido de amizade",
        friend_accepted="Aceitou seu pedido de amizade",
        edition_title="Sua Edição chegou",
        edition_body="Relembre sua semana",
        incoming_call="Chamada recebida",
        incoming_video_call="Chamada de vídeo recebida",
        missed_call="Chamada perdida",
        missed_video_call="Chamada de vídeo perdida",
    ),
    "fr": Texts(
        voice_message="Message vocal",
        friend_request="T'a envoyé une demande d'ami",
        friend_accepted="A accepté ta demande d'ami",
        edition_title="Ton Édition est arrivée",
        edition_body="Reviens sur ta semaine",
        incoming_call="Appel entrant",
        incoming_video_call="Appel vidéo entrant",
        missed_call="Appel manqué",
        missed_video_call="Appel vidéo manqué",
    ),
    "de": Texts(
        voice_message="Sprachnachricht",
        friend_request="Hat dir eine Freundschaftsanfrage gesendet",
        friend_accepted="Hat deine Freundschaftsanfrage angenommen",
        edition_title="Deine Edition ist da",
        edition_body="Schau auf deine Woche zurück",
        incoming_call="Eingehender Anruf",
        incoming_video_call="Eingehender Videoanruf",
        missed_call="Verpasster Anruf",
        missed_video_call="Verpasster Videoanruf",
    ),
    "ja": Texts(
        voice_message="ボイスメッセージ",
        friend_request="友だちリクエストが届きました",
        friend_accepted="友だちリクエストが承認されました",
        edition_title="エディションが届きました",
        edition_body="1週間を振り返りましょう",
        incoming_call="音声通話の着信",
        incoming_video_call="ビデオ通話の着信",
        missed_call="不在着信",
        missed_video_call="ビデオ通話の不在着信",
    ),
}


def get_texts(language: str) -> Texts:
    """A language without an interface translation gets English, as in the app."""
    return TEXTS_BY_LANGUAGE.get(language, TEXTS_BY_LANGUAGE[ENGLISH])


def create_excerpt(text: str) -> str:
    """Return the start of `text` on one line, without splitting a visible character."""
    line = " ".join(text.split())
    if len(line) <= MAX_EXCERPT_CODE_POINTS:
        return line
    graphemes = GRAPHEME_PATTERN.findall(line[:MAX_EXCERPT_CODE_POINTS])
    return "".join(graphemes[:-1]) + "…"


def format_title(sender_name: str, group_name: str | None) -> str:
    return create_excerpt(sender_name if group_name is None else f"{sender_name} · {group_name}")
