"""The adapters of the dev and acceptance servers."""

from redis.asyncio import Redis

from dev.fake_receipts import FakeReceiptVerifier
from dev.fake_senders import FakeMailSender, FakePushSender
from lentur.adapters import Adapters
from lentur.inbox.transcription import create_transcriber
from lentur.settings import Settings


def create_dev_adapters(settings: Settings) -> Adapters:
    redis = Redis.from_url(str(settings.redis_url))
    return Adapters(
        push_sender=FakePushSender(settings, redis),
        mail_sender=FakeMailSender(settings, redis),
        receipt_verifier=FakeReceiptVerifier(settings),
        transcriber=create_transcriber(settings),
    )
