"""Sample data, created through the server's own services."""
