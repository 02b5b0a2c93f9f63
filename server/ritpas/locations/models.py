"""Rows are hidden and never deleted, because sessions and transactions refer to them."""

from datetime import datetime
from typing import Annotated, Any, TypedDict
from uuid import UUID

from sqlalchemy import BigInteger, Computed, ForeignKey, Identity, Index, SmallInteger, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from ritpas.core.database import Base, UuidPrimaryKey
from ritpas.locations.enums import ConnectorStatus, ConnectorType, LocationType, Network, WashType
from ritpas.operators.models import Operator

# The SQL form of `geometry.project_to_grid`.
GRID_X_SQL = "floor((lon / 360 + 0.5) * 1073741824)"
GRID_Y_SQL = "floor((asinh(tan(radians(lat))) / (2 * pi()) + 0.5) * 1073741824)"
GRID_POINT_SQL = "point(grid_x::double precision, grid_y::double precision)"

BigInt = Annotated[int, mapped_column(BigInteger)]
OcpiDocument = Annotated[dict[str, Any], mapped_column(JSONB)]
# GeoJSON MultiPolygon coordinates: polygons, rings, positions, then [lon, lat].
MultiPolygonCoordinates = list[list[list[list[float]]]]


class ConnectorSummary(TypedDict):
    evse_uid: str
    is_available: bool
    filter_mask: int
    kw: float | None
    amperage: float | None
    tariff_ids: list[str]


class Versioned:
    """The columns by which `storage.upsert_rows` orders writes to one row."""

    # The source's modification time. A push to a child leaves its parents' value as it is.
    last_updated: Mapped[datetime]
    # When the push arrived, or when the pull or import started.
    received_at: Mapped[datetime]


class Location(Versioned, Base):
    __tablename__ = "locations"
    __table_args__ = (
        Index("ix_locations_grid_point", text(GRID_POINT_SQL), postgresql_using="gist"),
        # Slow chargers are most of the table; a search for anything else skips them.
        Index(
            "ix_locations_sparse_grid_point",
            text(GRID_POINT_SQL),
            postgresql_using="gist",
            postgresql_where=text("NOT is_slow_charger"),
        ),
        Index(
            "ix_locations_zone_circle",
            text("circle(point(lon, lat), zone_radius_degrees)"),
            postgresql_using="gist",
            postgresql_where=text("zone_radius_degrees IS NOT NULL"),
        ),
        Index(None, "zone_code", postgresql_where=text("zone_code IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    serial_number: Mapped[BigInt] = mapped_column(Identity(), unique=True)
    type: Mapped[LocationType]
    lat: Mapped[float]
    lon: Mapped[float]
    grid_x: Mapped[int] = mapped_column(Computed(GRID_X_SQL, persisted=True))
    grid_y: Mapped[int] = mapped_column(Computed(GRID_Y_SQL, persisted=True))
    # One bit per filter that the location matches (see filters.py). Zero hides the location.
    filter_mask: Mapped[BigInt] = mapped_column(server_default="0")
    country_code: Mapped[str]
    # The ID in the source: the OCPI location ID, or the ID of the imported feature.
    external_id: Mapped[str]
    name: Mapped[str]
    address: Mapped[str | None]
    postal_code: Mapped[str | None]
    city: Mapped[str | None]
    network: Mapped[Network]
    time_zone: Mapped[str]
    # An `opening_hours.Schedule`. For a parking zone these are the paid hours.
    schedule: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))

    # Imported locations
    import_source: Mapped[str | None]
    cents_per_litre_by_fuel: Mapped[dict[str, float]] = mapped_column(JSONB, server_default="{}")
    wash_type: Mapped[WashType | None]
    tariff_cents_per_hour: Mapped[int | None]
    zone_code: Mapped[str | None]
    boundary: Mapped[MultiPolygonCoordinates | None] = mapped_column(JSONB(none_as_null=True))
    # Radius of the circle around (lon, lat) that contains the boundary; 0 for a zone without one.
    zone_radius_degrees: Mapped[float | None]

    # Charge locations
    operator_id: Mapped[UUID | None] = mapped_column(ForeignKey("operators.id"))
    party_country_code: Mapped[str | None]
    party_id: Mapped[str | None]
    operator_name: Mapped[str | None]
    is_published: Mapped[bool] = mapped_column(server_default="true")
    is_slow_charger: Mapped[bool] = mapped_column(server_default="false")
    # A copy of the visible connectors, so that a marker is read from one row.
    connector_summaries: Mapped[list[ConnectorSummary]] = mapped_column(JSONB, server_default="[]")
    document: Mapped[OcpiDocument | None] = mapped_column(deferred=True)

    operator: Mapped[Operator | None] = relationship()
    evses: Mapped[list["Evse"]] = relationship(back_populates="location", order_by="Evse.uid")

    @property
    def is_visible(self) -> bool:
        return self.filter_mask != 0

    @property
    def merchant_name(self) -> str:
        return f"Zone {self.zone_code}" if self.zone_code else self.name


class Evse(Versioned, Base):
    """A charge point. It serves one car at a time, whatever its number of connectors."""

    __tablename__ = "evses"

    id: Mapped[UuidPrimaryKey]
    location_id: Mapped[UUID] = mapped_column(ForeignKey("locations.id"), index=True)
    uid: Mapped[str]
    printed_number: Mapped[str | None]
    # None for the OCPI statuses PLANNED and REMOVED.
    status: Mapped[ConnectorStatus | None]
    can_start_remotely: Mapped[bool]
    # True when the latest version of the parent omits this object.
    is_removed: Mapped[bool]
    document: Mapped[OcpiDocument]

    location: Mapped[Location] = relationship(back_populates="evses")
    connectors: Mapped[list["Connector"]] = relationship(
        back_populates="evse", order_by="Connector.external_id"
    )


class Connector(Versioned, Base):
    __tablename__ = "connectors"

    id: Mapped[UuidPrimaryKey]
    evse_id: Mapped[UUID] = mapped_column(ForeignKey("evses.id"), index=True)
    external_id: Mapped[str]
    type: Mapped[ConnectorType]
    kw: Mapped[float | None]
    amperage: Mapped[float | None]
    # The filters that the connector matches while its EVSE is available.
    filter_mask: Mapped[BigInt]
    # Not foreign keys: a tariff may arrive after the connector.
    tariff_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    is_removed: Mapped[bool]
    document: Mapped[OcpiDocument]

    evse: Mapped[Evse] = relationship(back_populates="connectors")

    @property
    def is_visible(self) -> bool:
        return not (self.is_removed or self.evse.is_removed or self.evse.status is None)


class Tariff(Versioned, Base):
    __tablename__ = "tariffs"

    id: Mapped[UuidPrimaryKey]
    operator_id: Mapped[UUID] = mapped_column(ForeignKey("operators.id"))
    is_removed: Mapped[bool]
    document: Mapped[OcpiDocument]


class LocationCell(Base):
    """Totals of the locations in one grid cell that share a country and a filter mask."""

    __tablename__ = "location_cells"

    level: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    x: Mapped[int] = mapped_column(primary_key=True)
    y: Mapped[int] = mapped_column(primary_key=True)
    filter_mask: Mapped[BigInt] = mapped_column(primary_key=True)
    country_code: Mapped[str] = mapped_column(primary_key=True)
    location_count: Mapped[int]
    grid_x_sum: Mapped[BigInt]
    grid_y_sum: Mapped[BigInt]
    # Identifies the location when location_count is 1.
    serial_number_sum: Mapped[BigInt]


class LocationCellChange(Base):
    """A pending update of LocationCell. The trigger `record_cell_changes` inserts these rows."""

    __tablename__ = "location_cell_changes"

    id: Mapped[BigInt] = mapped_column(Identity(), primary_key=True)
    # 1 adds the location to its cells, and -1 subtracts it.
    sign: Mapped[int]
    serial_number: Mapped[BigInt]
    grid_x: Mapped[int]
    grid_y: Mapped[int]
    filter_mask: Mapped[BigInt]
    country_code: Mapped[str]
