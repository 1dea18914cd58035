"""The reader of imported CSV and XLSX files. `reader.read_table` is its entry point."""
