from datetime import timedelta

from murmo.accounts.sign_in import delete_expired_codes
from murmo.core.worker import Sweep

SWEEPS = [Sweep(delete_expired_codes, timedelta(minutes=1))]
