"""What listings and events share: an organisation publishes them for a place and a time."""
