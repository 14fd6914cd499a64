import math
from dataclasses import dataclass


@dataclass
class RunningMoments:
    """The mean and sample standard deviation of a stream, by Welford's algorithm."""

    count: int = 0
    mean: float = 0.0
    squared_deviation_sum: float = 0.0

    def add(self, value: float) -> None:
        self.count += 1
        deviation = value - self.mean
        self.mean += deviation / self.count
        self.squared_deviation_sum += deviation * (value - self.mean)

    @property
    def standard_deviation(self) -> float:
        return math.sqrt(self.squared_deviation_sum / (self.count - 1))
