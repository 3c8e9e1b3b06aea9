"""The invented people and conversations that the development database starts with."""

from dataclasses import dataclass


@dataclass(frozen=True)
class DemoPerson:
    handle: str
    display_name: str
    language: str
    time_zone: str

    @property
    def email(self) -> str:
        return f"{self.handle.split('_')[0]}@example.com"


@dataclass(frozen=True)
class DemoLine:
    sender: DemoPerson
    text: str
    is_spoken: bool = False
    replies_to_previous: bool = False


@dataclass(frozen=True)
class DemoConversation:
    """The first member owns a group. Without a name, it is the two members' direct conversation."""

    name: str | None
    members: list[DemoPerson]
    lines: list[DemoLine]


MIRA = DemoPerson("mira_demo", "Mira K", "en", "Europe/London")
TOMAS = DemoPerson("tomas_s", "Tomás Silva", "pt", "Europe/Lisbon")
LUCIA = DemoPerson("lucia_o", "Lucía Ortega", "es", "Europe/Madrid")
AMARA = DemoPerson("amara_d", "Amara Diallo", "en", "Africa/Accra")
KENJI = DemoPerson("kenji_s", "Kenji Sato", "ja", "Asia/Tokyo")
SAMIR = DemoPerson("samir_a", "Samir Aziz", "fr", "Europe/Paris")

FRIENDS = [MIRA, TOMAS, LUCIA, AMARA, KENJI]
PEOPLE = [*FRIENDS, SAMIR]
FRIEND_REQUESTS = [(SAMIR, MIRA)]

CONVERSATIONS = [
    DemoConversation(
        None,
        [MIRA, LUCIA],
        [
            DemoLine(LUCIA, "La comida es el domingo a las dos. ¡Venid todos!"),
            DemoLine(MIRA, "I will bring the dessert", replies_to_previous=True),
        ],
    ),
    DemoConversation(
        None,
        [MIRA, TOMAS],
        [
            DemoLine(TOMAS, "Bom dia! Você quer almoçar comigo hoje?"),
            DemoLine(MIRA, "I would love that. See you at the market.", is_spoken=True),
            DemoLine(TOMAS, "Estou muito feliz, até logo! 😊"),
        ],
    ),
    DemoConversation(
        None,
        [MIRA, AMARA],
        [
            DemoLine(MIRA, "Good luck with the race!"),
            DemoLine(AMARA, "I finished the race this morning. I am so happy.", is_spoken=True),
        ],
    ),
    DemoConversation(
        "Lisbon trip",
        [MIRA, LUCIA, TOMAS, AMARA, KENJI],
        [
            DemoLine(AMARA, "Good morning, travellers!"),
            DemoLine(KENJI, "Morning! Only four days to go"),
            DemoLine(AMARA, "The flat in Alfama is booked, 84 euros each."),
            DemoLine(KENJI, "Wow, that was fast!", replies_to_previous=True),
            DemoLine(TOMAS, "Vou buscar todo mundo no aeroporto."),
            DemoLine(AMARA, "Thank you so much, that is very kind of you.", is_spoken=True),
            DemoLine(KENJI, "Shall we visit the castle on Saturday at 10?"),
            DemoLine(TOMAS, "O castelo está fechado no sábado."),
            DemoLine(KENJI, "Oh no, that is a shame"),
            DemoLine(KENJI, "Change of plan: the castle is on Sunday at 11 instead."),
            DemoLine(AMARA, "Works for me"),
            DemoLine(TOMAS, "Combinado 👍"),
            DemoLine(AMARA, "Has anyone checked the weather?"),
            DemoLine(TOMAS, "Vai fazer sol o fim de semana todo."),
            DemoLine(AMARA, "Yes!! I can't wait, let's go!"),
            DemoLine(KENJI, "haha"),
            DemoLine(KENJI, "Mira, can you bring the camera?"),
            DemoLine(AMARA, "No rush, we have plenty of time."),
            DemoLine(LUCIA, "Buenos días"),
            DemoLine(
                LUCIA,
                "¡Tengo los billetes! Aterrizamos el viernes a las seis, ¿cenamos junto al río?",
            ),
            DemoLine(AMARA, "Perfect, I'll book a table", replies_to_previous=True),
            DemoLine(KENJI, "Wait, this Friday? I can't believe it!"),
        ],
    ),
]
