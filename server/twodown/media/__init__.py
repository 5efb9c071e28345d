"""Untrusted video input, shared by Moments and live video."""
