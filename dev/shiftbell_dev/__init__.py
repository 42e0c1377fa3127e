"""Development tooling that runs in the server's environment. The server never imports it."""
