"""The sign-in mail, in each interface language."""

from typing import NamedTuple

from murmo.engines.languages import ENGLISH


class MailText(NamedTuple):
    subject: str
    body: str


TEMPLATES = {
    "en": MailText(
        "{code} is your Murmo code",
        "Your Murmo sign-in code is:\n\n{code}\n\nIt works once, for {minutes} minutes. "
        "Don't share it. If you didn't ask for it, you can ignore this email.\n",
    ),
    "es": MailText(
        "{code} es tu código de Murmo",
        "Tu código para iniciar sesión en Murmo es:\n\n{code}\n\nSirve una sola vez, durante "
        "{minutes} minutos. No lo compartas. Si no lo pediste, puedes ignorar este correo.\n",
    ),
    "pt": MailText(
        "{code} é o seu código do Murmo",
        "Seu código para entrar no Murmo é:\n\n{code}\n\nEle vale uma única vez, por {minutes} "
        "minutos. Não o compartilhe. Se você não o pediu, pode ignorar este e-mail.\n",
    ),
    "fr": MailText(
        "{code} est ton code Murmo",
        "Ton code de connexion à Murmo est :\n\n{code}\n\nIl est valable une seule fois, "
        "pendant {minutes} minutes. Ne le partage pas. Si tu ne l'as pas demandé, tu peux "
        "ignorer cet e-mail.\n",
    ),
    "de": MailText(
        "{code} ist dein Murmo-Code",
        "Dein Anmeldecode für Murmo lautet:\n\n{code}\n\nEr gilt einmal und {minutes} Minuten "
        "lang. Gib ihn nicht weiter. Wenn du ihn nicht angefordert hast, kannst du diese E-Mail "
        "ignorieren.\n",
    ),
    "ja": MailText(
        "Murmoの確認コード: {code}",
        "Murmoのログイン用コードです。\n\n{code}\n\nこのコードは{minutes}分間、1回だけ使えます。"
        "他の人には教えないでください。心当たりがない場合は、このメールを無視してください。\n",
    ),
}


def render_code_mail(*, code: str, minutes: int, language: str | None) -> MailText:
    """`language` is a code or a tag such as `pt-BR`. One without a template gets English."""
    language_code = (language or ENGLISH).partition("-")[0].lower()
    template = TEMPLATES.get(language_code, TEMPLATES[ENGLISH])
    return MailText(
        template.subject.format(code=code), template.body.format(code=code, minutes=minutes)
    )
