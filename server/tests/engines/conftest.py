import pytest

from dev.test_models import install_test_models
from murmo.engines.process_inference import ProcessInference


@pytest.fixture(scope="session")
def model_directory():
    return install_test_models()


@pytest.fixture(scope="session")
async def inference(model_directory):
    """The real engines, with the test models."""
    inference = ProcessInference(model_directory, process_count=2)
    yield inference
    await inference.stop()
