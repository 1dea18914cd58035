"""The production entry points and their services on loopback, for tests and benchmarks."""
