"""Audio and video calls: their state, and the signalling between their participants."""
