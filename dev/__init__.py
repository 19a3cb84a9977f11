"""Development tools. Nothing in this directory ships."""
