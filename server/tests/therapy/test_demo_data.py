from dev.demo.accounts import THERAPIST_ID
from dev.demo.loader import load_demo_data


def test_demo_lists_four_therapists_with_open_slots(context, student):
    context.database.write(load_demo_data, context)
    cards = student.get("/therapists").json()["items"]
    assert [bool(card["nextSlotAt"]) for card in cards] == [True] * 4
    assert cards[0]["userId"] == THERAPIST_ID
