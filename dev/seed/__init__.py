"""Sample companies, accounts and history for a development database."""
