from datetime import timedelta

from mudarraj.checkout.settlement import settle_payments
from mudarraj.core.context import Job
from mudarraj.payments.refunds import send_refunds

JOBS = [Job(settle_payments, timedelta(seconds=30)), Job(send_refunds, timedelta(seconds=30))]
