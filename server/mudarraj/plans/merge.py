from difflib import SequenceMatcher
from typing import Any

Lectures = list[dict[str, Any]]


def list_lecture_ids(lectures: Lectures) -> list[str]:
    return [lecture["lectureId"] for lecture in lectures]


def find_unmoved_ids(base_ids: list[str], edited_ids: list[str]) -> set[str]:
    """Return the ids that the edit neither added, removed nor moved."""
    blocks = SequenceMatcher(None, base_ids, edited_ids, autojunk=False).get_matching_blocks()
    return {id for start, _, size in blocks for id in base_ids[start : start + size]}


def merge_lectures(base: Lectures, stored: Lectures, incoming: Lectures) -> Lectures:
    """Apply both sides' additions, removals and moves. If both moved a lecture, `incoming` wins."""
    base_ids, stored_ids, incoming_ids = map(list_lecture_ids, (base, stored, incoming))
    removed_ids = set(base_ids) - (set(stored_ids) & set(incoming_ids))
    unmoved_incoming_ids = find_unmoved_ids(base_ids, incoming_ids)
    anchor_ids = unmoved_incoming_ids & find_unmoved_ids(base_ids, stored_ids)

    # Both sides have the anchors in one order. Any other lecture follows as many anchors as it
    # does on the side that positioned it.
    sort_keys: dict[str, tuple[int, bool, int, int]] = {}
    for side_index, (ids, skipped_ids) in enumerate(
        [(stored_ids, removed_ids), (incoming_ids, removed_ids | unmoved_incoming_ids)]
    ):
        anchor_count = 0
        for index, id in enumerate(ids):
            if id not in skipped_ids:
                sort_keys[id] = (anchor_count, id in anchor_ids, side_index, index)
            anchor_count += id in anchor_ids

    lectures_by_id = {lecture["lectureId"]: lecture for lecture in stored + incoming}
    merged_ids = sorted(sort_keys, key=sort_keys.__getitem__)
    return [lectures_by_id[id] | {"order": order} for order, id in enumerate(merged_ids)]
