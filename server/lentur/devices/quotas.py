"""The quota that keeps one script from filling the timetable."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from lentur.dependencies import get_client_address, get_runtime
from lentur.devices.models import Device
from lentur.runtime import Runtime


@dataclass(frozen=True)
class SpotCounter:
    runtime: Runtime
    address: str

    async def consume_spots(self, device: Device, spot_count: int) -> None:
        """Count spots that were just taken. The error of an exceeded quota rolls them back."""
        settings, limiter = self.runtime.settings, self.runtime.rate_limiter
        await limiter.enforce_limit(
            settings.spot_limit_per_device, "spots", device.id, cost=spot_count
        )
        await limiter.enforce_limit(
            settings.spot_limit_per_address, "spots", self.address, cost=spot_count
        )


async def get_spot_counter(connection: HTTPConnection) -> SpotCounter:
    return SpotCounter(await get_runtime(connection), await get_client_address(connection))


SpotQuota = Annotated[SpotCounter, Depends(get_spot_counter)]
