"""MPEG-TS continuity counters, which each ffmpeg run restarts at zero."""

from collections.abc import Mapping

PACKET_SIZE = 188
_HAS_PAYLOAD_FLAG = 0x10
_COUNTER_MASK = 0x0F


def renumber_packets(packets: bytearray, last_counters: Mapping[int, int]) -> dict[int, int]:
    """Make the counters in `packets` follow `last_counters`, and return the new last counters.

    Both mappings are keyed by packet id (PID). ISO 13818-1 increments a counter only in a
    packet that has a payload.
    """
    counters = dict(last_counters)
    for offset in range(0, len(packets), PACKET_SIZE):
        packet_id = (packets[offset + 1] & 0x1F) << 8 | packets[offset + 2]
        flags = packets[offset + 3] & ~_COUNTER_MASK
        increment = 1 if flags & _HAS_PAYLOAD_FLAG else 0
        counters[packet_id] = (counters.get(packet_id, -1) + increment) & _COUNTER_MASK
        packets[offset + 3] = flags | counters[packet_id]
    return counters
