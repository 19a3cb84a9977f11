"""The sample catalog. Suppliers, prices and most part numbers are invented."""
