"""Export the lower-case word vectors of spaCy's en_core_web_lg to a NumPy archive.

Run it with the Python of an environment that has that model, which the server does not need:
`python training/emotion/export_vectors.py OUTPUT_PATH`.
"""

import re
import sys
from pathlib import Path

import numpy as np
import spacy  # type: ignore[import-not-found]

WORD_COUNT = 60_000


def export_vectors(output_path: Path) -> None:
    vocabulary = spacy.load("en_core_web_lg").vocab
    # The keys of key2row are ordered by descending word frequency. Its row numbers are not.
    strings = (vocabulary.strings[key] for key in vocabulary.vectors.key2row)
    words = [word for word in strings if re.fullmatch("[a-z]+", word)][:WORD_COUNT]
    vectors = np.array([vocabulary.get_vector(word) for word in words], dtype=np.float32)
    np.savez(output_path, words=np.array(words), vectors=vectors)


if __name__ == "__main__":
    export_vectors(Path(sys.argv[1]))
