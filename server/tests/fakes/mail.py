import re

from ritpas.clients.mail import MailClient


class FakeMailClient(MailClient):
    def __init__(self, settings):
        super().__init__(settings)
        self.sent_emails = []
        self.is_down = False

    def send_email(self, email):
        if self.is_down:
            raise ConnectionRefusedError("FakeMailClient.is_down=True")
        self.sent_emails.append(email)

    def get_last_url(self):
        return re.search(r"https?://\S+", self.sent_emails[-1].text).group()
