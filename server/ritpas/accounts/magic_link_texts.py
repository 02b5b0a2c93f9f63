"""The wording of the magic link e-mails."""

from ritpas.accounts.emails import EmailContent
from ritpas.accounts.models import Locale, MagicLinkPurpose

DUTCH_FOOTNOTE = (
    "De link werkt één keer en is 10 minuten geldig. "
    "Heb je hem niet aangevraagd? Dan kun je deze e-mail negeren."
)
ENGLISH_FOOTNOTE = (
    "The link works once and is valid for 10 minutes. "
    "If you did not ask for it, you can ignore this e-mail."
)

CONTENT_BY_LOCALE_AND_PURPOSE = {
    (Locale.NL, MagicLinkPurpose.SIGN_IN): EmailContent(
        subject="Je inloglink voor Ritpas",
        body="Open deze e-mail op je telefoon en tik op de link om in te loggen.",
        button_label="Inloggen",
        footnote=DUTCH_FOOTNOTE,
    ),
    (Locale.NL, MagicLinkPurpose.CREATE_ACCOUNT): EmailContent(
        subject="Welkom bij Ritpas",
        body="Open deze e-mail op je telefoon en tik op de link om je account aan te maken.",
        button_label="Account aanmaken",
        footnote=DUTCH_FOOTNOTE,
    ),
    (Locale.NL, MagicLinkPurpose.RESET_PASSWORD): EmailContent(
        subject="Kies een nieuw wachtwoord voor Ritpas",
        body="Open deze e-mail op je telefoon en tik op de link om een wachtwoord te kiezen.",
        button_label="Wachtwoord kiezen",
        footnote=DUTCH_FOOTNOTE,
    ),
    (Locale.EN, MagicLinkPurpose.SIGN_IN): EmailContent(
        subject="Your Ritpas sign-in link",
        body="Open this e-mail on your phone and tap the link to sign in.",
        button_label="Sign in",
        footnote=ENGLISH_FOOTNOTE,
    ),
    (Locale.EN, MagicLinkPurpose.CREATE_ACCOUNT): EmailContent(
        subject="Welcome to Ritpas",
        body="Open this e-mail on your phone and tap the link to create your account.",
        button_label="Create account",
        footnote=ENGLISH_FOOTNOTE,
    ),
    (Locale.EN, MagicLinkPurpose.RESET_PASSWORD): EmailContent(
        subject="Choose a new Ritpas password",
        body="Open this e-mail on your phone and tap the link to choose a password.",
        button_label="Choose password",
        footnote=ENGLISH_FOOTNOTE,
    ),
}
