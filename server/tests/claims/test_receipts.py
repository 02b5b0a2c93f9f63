from io import BytesIO
from random import Random

import pytest
from PIL import ExifTags, Image

from tests.factories.accounts import AdminFactory, UserFactory
from tests.factories.claims import (
    PHOTO,
    build_claim_body,
    create_draft_claim,
    create_submitted_claim,
    encode_image,
    upload_receipt,
)
from tests.support.api_client import create_signed_in_client

ROTATE_90_CLOCKWISE = 6


@pytest.fixture
def claim_id(user):
    return create_draft_claim(user).id


@pytest.fixture
def store_photo(client, claim_id):
    """Uploads a photo, and returns the receipt that the server then serves."""

    def upload_and_download(photo, size="full"):
        assert upload_receipt(client, claim_id, photo).status_code == 200
        return BytesIO(client.get(f"/claims/{claim_id}/receipt?size={size}").data)

    return upload_and_download


def create_noise(size):
    return Image.frombytes("RGB", size, Random(0).randbytes(size[0] * size[1] * 3))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF", "WEBP"])
def test_photo_is_stored_as_jpeg(store_photo, image_format):
    photo = encode_image(Image.new("RGB", (64, 96)), image_format)

    receipt = Image.open(store_photo(photo))

    assert (receipt.format, receipt.size) == ("JPEG", (64, 96))


def test_rotated_photo_is_stored_upright(store_photo):
    sideways_image = Image.new("L", (80, 40), "white")
    sideways_image.paste("black", (0, 0, 16, 40))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE

    receipt = Image.open(store_photo(encode_image(sideways_image, exif=exif)))

    assert receipt.size == (40, 80)
    assert receipt.getpixel((20, 2)) == (0, 0, 0)


def test_photo_with_a_damaged_exif_tag_is_stored_upright(store_photo):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE
    exif[ExifTags.Base.Make] = "Camera"
    # Gives the text of Make (0x010F) to XResolution (0x011A), which must be a number.
    corrupt_exif = exif.tobytes().replace(b"\x01\x0f", b"\x01\x1a")

    receipt = store_photo(encode_image(Image.new("RGB", (80, 40)), exif=corrupt_exif))

    assert Image.open(receipt).size == (40, 80)


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF", "WEBP"])
def test_metadata_is_removed(store_photo, image_format):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: "private"}
    metadata = {"exif": exif.tobytes(), "comment": "private", "xmp": b"private"}
    photo = encode_image(Image.new("RGB", (64, 64)), image_format, **metadata)

    receipt = store_photo(photo).read()

    assert b"private" in photo
    assert b"private" not in receipt


def test_transparent_pixels_become_white(store_photo):
    photo = encode_image(Image.new("RGBA", (8, 8), (0, 0, 0, 0)), "PNG")

    assert Image.open(store_photo(photo)).getpixel((0, 0)) == (255, 255, 255)


def test_16_bit_scan_keeps_its_gray_levels(store_photo):
    photo = encode_image(Image.new("I;16", (8, 8), 0x4000), "PNG")

    assert Image.open(store_photo(photo)).getpixel((0, 0)) == (64, 64, 64)


def test_large_photo_is_compressed_to_2_mb(store_photo):
    photo = encode_image(create_noise((2000, 2000)), quality=90)

    assert len(store_photo(photo).read()) <= 2_000_000 < len(photo)


def test_thumbnail_has_a_fixed_size(store_photo):
    assert Image.open(store_photo(PHOTO, "thumbnail")).size == (240, 288)


@pytest.mark.parametrize(
    ("build_upload", "expected_code"),
    [
        (lambda: b"", "invalid_receipt"),
        (lambda: b"%PDF-1.7", "invalid_receipt"),
        (lambda: encode_image(create_noise((64, 64)))[:1500], "invalid_receipt"),
        (lambda: encode_image(create_noise((64, 64)), "HEIF")[:900], "invalid_receipt"),
        (lambda: encode_image(Image.new("RGB", (8, 8)), "TIFF"), "invalid_receipt"),
        (lambda: encode_image(Image.new("RGB", (1, 60_000))), "invalid_receipt"),
        (lambda: bytes(6_000_000), "receipt_too_large"),
        (lambda: encode_image(Image.new("1", (5001, 5000)), "PNG"), "receipt_resolution_too_high"),
        (lambda: encode_image(Image.new("1", (14000,) * 2), "PNG"), "receipt_resolution_too_high"),
    ],
    ids=[
        "empty",
        "pdf",
        "truncated jpeg",
        "truncated heic",
        "tiff",
        "1 px wide",
        "6 MB",
        "25 MP",
        "196 MP",
    ],
)
def test_bad_upload_is_refused_and_the_draft_survives(
    client, claim_id, build_upload, expected_code
):
    response = upload_receipt(client, claim_id, build_upload())

    assert response.json["code"] == expected_code
    assert upload_receipt(client, claim_id).json["status"] == "submitted"


@pytest.mark.parametrize("form", [{}, {"file": "text"}])
def test_upload_without_a_file_names_the_field(client, claim_id, form):
    response = client.post(f"/claims/{claim_id}/receipt", data=form)

    assert list(response.json["fieldErrors"]) == ["file"]


def test_draft_has_no_receipt(client, claim_id):
    assert client.get(f"/claims/{claim_id}/receipt").status_code == 404


@pytest.mark.parametrize(
    ("create_reader", "expected_status"),
    [
        (lambda owner: owner, 200),
        (lambda owner: AdminFactory(company=owner.company), 200),
        (lambda owner: UserFactory(company=owner.company), 404),
        (lambda _owner: AdminFactory(), 404),
    ],
    ids=["owner", "admin", "colleague", "admin of another company"],
)
def test_only_the_owner_and_their_admin_read_a_receipt(user, create_reader, expected_status):
    claim = create_submitted_claim(user)

    response = create_signed_in_client(create_reader(user)).get(claim.receipt_uri)

    assert response.status_code == expected_status


def test_only_the_owner_changes_a_claim(user, claim_id):
    admin_client = create_signed_in_client(AdminFactory(company=user.company))

    correction = admin_client.put(f"/claims/{claim_id}", json=build_claim_body())
    upload = upload_receipt(admin_client, claim_id)

    assert (correction.status_code, upload.status_code) == (404, 404)
