from io import BytesIO
from uuid import uuid4

from PIL import Image

from ritpas.claims import review, service
from ritpas.claims.schemas import CreateClaimRequest
from ritpas.core.clock import get_business_date, get_current_time


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


PHOTO = encode_image(Image.new("RGB", (60, 80), "white"))
OTHER_PHOTO = encode_image(Image.new("RGB", (80, 60), "gray"))


def build_claim_body(**overrides):
    return {
        "amountCents": 1250,
        "date": get_business_date(get_current_time()).isoformat(),
        "category": "parking",
        "note": "Client visit",
        "idempotencyKey": uuid4().hex,
        **overrides,
    }


def upload_receipt(client, claim_id, photo=PHOTO):
    return client.post(f"/claims/{claim_id}/receipt", data={"file": (BytesIO(photo), "photo.jpg")})


def create_draft_claim(user, **overrides):
    return service.create_claim(user, CreateClaimRequest(**build_claim_body(**overrides)))


def create_submitted_claim(user, **overrides):
    return service.upload_receipt(user, create_draft_claim(user, **overrides).id, PHOTO)


def create_approved_claim(user, **overrides):
    return review.approve_claim(create_submitted_claim(user, **overrides).id)


def create_rejected_claim(user, **overrides):
    return review.reject_claim(create_submitted_claim(user, **overrides).id, "Not readable")
