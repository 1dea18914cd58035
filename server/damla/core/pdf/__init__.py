"""What every PDF shares: fonts for the 11 languages, shaped and fitted text, logo and QR code."""
