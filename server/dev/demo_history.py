"""The invented past weeks from which the demo accounts' Editions are built."""

import random

from dev.demo_content import AMARA, FRIENDS, KENJI, MIRA, DemoConversation, DemoLine

GROUP = DemoConversation("Weekend climbers", FRIENDS, lines=[])

JOY = ["That made my day, thank you!", "I love this so much", "Haha, so happy for you 😊"]
CALM = ["No worries, take your time", "Such a peaceful morning", "All good, relaxing at home"]
ENERGY = ["Let's go!! I can't wait 🔥", "So pumped for tomorrow!", "Come on, let's do this!"]
SURPRISE = ["Wait, what?! No way", "Wow, I did not expect that"]
OTHER = ["I miss you all so much", "The bus is at ten", "I will bring the ropes"]

# Each week has a prevailing mood and the news that people recorded, oldest week first.
WEEKS = [
    (CALM, ["It finally snowed in the village.", "We booked the cabin for the first of May."]),
    (ENERGY, ["I ran my first race this morning.", "The new gym opens on Monday at nine."]),
    (JOY, ["I got the job. I start on Monday.", "My sister had a baby girl last night."]),
]


def create_day_lines(week_index: int, day_index: int) -> list[DemoLine]:
    generator = random.Random(f"{week_index}:{day_index}")
    mood, news = WEEKS[week_index]
    phrases = [*mood * 3, *JOY, *CALM, *ENERGY, *SURPRISE, *OTHER]
    lines = []
    if day_index % 3 == 1:
        lines.append(DemoLine((AMARA, KENJI)[day_index // 3], news[day_index // 3], is_spoken=True))
    for sender in [MIRA, *generator.choices(FRIENDS, [3, 1, 1, 3, 2], k=4)]:
        lines.append(
            DemoLine(sender, generator.choice(phrases), replies_to_previous=len(lines) == 1)
        )
    return lines
