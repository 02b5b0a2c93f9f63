export type GetMeApiResponse =
  /** status 200 Successful response */ UserResponse;
export type GetMeApiArg = void;
export type UpdateMeApiResponse =
  /** status 200 Successful response */ UserResponse;
export type UpdateMeApiArg = {
  updateUserRequest: UpdateUserRequest;
};
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type GetCardApiResponse =
  /** status 200 Successful response */ CardResponse;
export type GetCardApiArg = void;
export type UpdateCardApiResponse =
  /** status 200 Successful response */ CardResponse;
export type UpdateCardApiArg = {
  updateCardRequest: UpdateCardRequest;
};
export type CheckReadinessApiResponse =
  /** status 200 Successful response */ ReadinessResponse;
export type CheckReadinessApiArg = void;
export type ListClaimsApiResponse =
  /** status 200 Successful response */ ClaimListResponse;
export type ListClaimsApiArg = {
  limit?: number;
  status?: ClaimStatus[];
  cursor?: string | null;
};
export type CreateClaimApiResponse =
  /** status 201 Successful response */ ClaimResponse;
export type CreateClaimApiArg = {
  createClaimRequest: CreateClaimRequest;
};
export type CheckHealthApiResponse = unknown;
export type CheckHealthApiArg = void;
export type ListSessionsApiResponse =
  /** status 200 Successful response */ SessionListResponse;
export type ListSessionsApiArg = {
  limit?: number;
  open?: boolean;
  cursor?: string | null;
};
export type StartSessionApiResponse =
  /** status 201 Successful response */ SessionResponse;
export type StartSessionApiArg = {
  startSessionRequest: StartSessionRequest;
};
export type GetRouteApiResponse =
  /** status 200 Successful response */ RouteResponse;
export type GetRouteApiArg = {
  types?: LocationType[];
  fuelNetwork?: "discount" | "extended";
  fuelType?: FuelType | null;
  connectorType?: ("type2" | "ccs" | "chademo") | null;
  minKw?: PowerClass;
  availableOnly?: boolean;
  originLat: number;
  originLon: number;
  destinationLat: number;
  destinationLon: number;
};
export type ListLocationsApiResponse =
  /** status 200 Successful response */ ViewportResponse;
export type ListLocationsApiArg = {
  types?: LocationType[];
  fuelNetwork?: "discount" | "extended";
  fuelType?: FuelType | null;
  connectorType?: ("type2" | "ccs" | "chademo") | null;
  minKw?: PowerClass;
  availableOnly?: boolean;
  bbox: string;
};
export type GetPolicyApiResponse =
  /** status 200 Successful response */ PolicyResponse;
export type GetPolicyApiArg = void;
export type SignInApiResponse =
  /** status 200 Successful response */ TokenPairResponse;
export type SignInApiArg = {
  signInRequest: SignInRequest;
};
export type RequestMagicLinkApiResponse = unknown;
export type RequestMagicLinkApiArg = {
  magicLinkRequest: MagicLinkRequest;
};
export type ListBudgetsApiResponse =
  /** status 200 Successful response */ BudgetListResponse;
export type ListBudgetsApiArg = void;
export type BlockCardApiResponse =
  /** status 200 Successful response */ CardResponse;
export type BlockCardApiArg = void;
export type SearchDestinationsApiResponse =
  /** status 200 Successful response */ DestinationList;
export type SearchDestinationsApiArg = {
  q: string;
  lat?: number | null;
  lon?: number | null;
};
export type RequestStatementApiResponse =
  /** status 202 Successful response */ StatementResponse;
export type RequestStatementApiArg = {
  statementRequest: StatementRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type SetPasswordApiResponse = unknown;
export type SetPasswordApiArg = {
  setPasswordRequest: SetPasswordRequest;
};
export type ListCompanyUsersApiResponse =
  /** status 200 Successful response */ CompanyUserListResponse;
export type ListCompanyUsersApiArg = {
  limit?: number;
  search?: string;
  cursor?: string | null;
};
export type RefreshTokensApiResponse =
  /** status 200 Successful response */ TokenPairResponse;
export type RefreshTokensApiArg = void;
export type ListCompanyClaimsApiResponse =
  /** status 200 Successful response */ ReviewClaimListResponse;
export type ListCompanyClaimsApiArg = {
  limit?: number;
  status?: ClaimStatus[];
  cursor?: string | null;
};
export type UnblockCardApiResponse =
  /** status 200 Successful response */ CardResponse;
export type UnblockCardApiArg = void;
export type GetChargeTokenApiResponse =
  /** status 200 Successful response */ ChargeTokenResponse;
export type GetChargeTokenApiArg = void;
export type ListTransactionsApiResponse =
  /** status 200 Successful response */ TransactionListResponse;
export type ListTransactionsApiArg = {
  limit?: number;
  service?: Service | null;
  cursor?: string | null;
};
export type GetCompanyApiResponse =
  /** status 200 Successful response */ CompanyResponse;
export type GetCompanyApiArg = void;
export type GetClaimTotalsApiResponse =
  /** status 200 Successful response */ ClaimTotalsResponse;
export type GetClaimTotalsApiArg = void;
export type ListLicensePlatesApiResponse =
  /** status 200 Successful response */ LicensePlateListResponse;
export type ListLicensePlatesApiArg = void;
export type SaveLicensePlateApiResponse =
  /** status 201 Successful response */ LicensePlateResponse;
export type SaveLicensePlateApiArg = {
  licensePlateRequest: LicensePlateRequest;
};
export type ListAuditLogApiResponse =
  /** status 200 Successful response */ AuditLogResponse;
export type ListAuditLogApiArg = {
  limit?: number;
  cursor?: string | null;
};
export type ListZonesByCodeApiResponse =
  /** status 200 Successful response */ LocationList;
export type ListZonesByCodeApiArg = {
  code: string;
};
export type ListNearbyLocationsApiResponse =
  /** status 200 Successful response */ NearbyLocationList;
export type ListNearbyLocationsApiArg = {
  lat: number;
  lon: number;
  types?: LocationType[];
  fuelNetwork?: "discount" | "extended";
  fuelType?: FuelType | null;
  connectorType?: ("type2" | "ccs" | "chademo") | null;
  minKw?: PowerClass;
  availableOnly?: boolean;
  sort?: "distance" | "price";
  radiusMeters?: number;
  limit?: number;
};
export type RedeemMagicLinkApiResponse =
  /** status 200 Successful response */ MagicLinkSignInResponse;
export type RedeemMagicLinkApiArg = {
  redeemMagicLinkRequest: RedeemMagicLinkRequest;
};
export type LinkCompanyApiResponse =
  /** status 200 Successful response */ UserResponse;
export type LinkCompanyApiArg = {
  linkCompanyRequest: LinkCompanyRequest;
};
export type ReportChargeTokenApiResponse =
  /** status 200 Successful response */ ChargeTokenResponse;
export type ReportChargeTokenApiArg = {
  tokenReportRequest: TokenReportRequest;
};
export type RequestChargeTokenApiResponse =
  /** status 200 Successful response */ ChargeTokenResponse;
export type RequestChargeTokenApiArg = {
  tokenDeliveryRequest: TokenDeliveryRequest;
};
export type ProvisionWalletApiResponse =
  /** status 200 Successful response */ WalletProvisionResponse;
export type ProvisionWalletApiArg = {
  walletProvisionRequest: WalletProvisionRequest;
};
export type ActivateChargeTokenApiResponse =
  /** status 200 Successful response */ ChargeTokenResponse;
export type ActivateChargeTokenApiArg = {
  tokenActivationRequest: TokenActivationRequest;
};
export type CheckDuplicateClaimApiResponse =
  /** status 200 Successful response */ DuplicateCheckResponse;
export type CheckDuplicateClaimApiArg = {
  amountCents: number;
  date: string;
};
export type GetClaimApiResponse =
  /** status 200 Successful response */ ClaimResponse;
export type GetClaimApiArg = {
  claimId: string;
};
export type CorrectClaimApiResponse =
  /** status 200 Successful response */ ClaimResponse;
export type CorrectClaimApiArg = {
  claimId: string;
  correctClaimRequest: CorrectClaimRequest;
};
export type ListZonesAtPositionApiResponse =
  /** status 200 Successful response */ NearbyLocationList;
export type ListZonesAtPositionApiArg = {
  lat: number;
  lon: number;
};
export type MarkChargeTokenPromptShownApiResponse =
  /** status 200 Successful response */ ChargeTokenResponse;
export type MarkChargeTokenPromptShownApiArg = void;
export type GetSessionApiResponse =
  /** status 200 Successful response */ SessionResponse;
export type GetSessionApiArg = {
  sessionId: string;
};
export type GetDefaultPolicyApiResponse =
  /** status 200 Successful response */ PolicySettings;
export type GetDefaultPolicyApiArg = void;
export type SetDefaultPolicyApiResponse =
  /** status 200 Successful response */ PolicySettings;
export type SetDefaultPolicyApiArg = {
  policySettings: PolicySettings;
};
export type GetLocationApiResponse =
  /** status 200 Successful response */ LocationResponse;
export type GetLocationApiArg = {
  locationId: string;
  types?: LocationType[];
  fuelNetwork?: "discount" | "extended";
  fuelType?: FuelType | null;
  connectorType?: ("type2" | "ccs" | "chademo") | null;
  minKw?: PowerClass;
  availableOnly?: boolean;
};
export type GetReceiptApiResponse = /** status 200 Successful response */ Blob;
export type GetReceiptApiArg = {
  claimId: string;
  size?: ReceiptSize;
};
export type UploadReceiptApiResponse =
  /** status 200 Successful response */ ClaimResponse;
export type UploadReceiptApiArg = {
  claimId: string;
  receiptUploadRequest: ReceiptUploadRequest;
};
export type DeleteLicensePlateApiResponse = unknown;
export type DeleteLicensePlateApiArg = {
  plateId: string;
};
export type StopSessionApiResponse =
  /** status 200 Successful response */ SessionResponse;
export type StopSessionApiArg = {
  sessionId: string;
};
export type RotateInviteCodeApiResponse =
  /** status 200 Successful response */ CompanyResponse;
export type RotateInviteCodeApiArg = void;
export type GetUserPolicyApiResponse =
  /** status 200 Successful response */ PolicyResponse;
export type GetUserPolicyApiArg = {
  userId: string;
};
export type SetUserPolicyApiResponse =
  /** status 200 Successful response */ PolicyResponse;
export type SetUserPolicyApiArg = {
  userId: string;
  policySettings: PolicySettings;
};
export type ListUserBudgetsApiResponse =
  /** status 200 Successful response */ BudgetListResponse;
export type ListUserBudgetsApiArg = {
  userId: string;
};
export type GetTransactionApiResponse =
  /** status 200 Successful response */ TransactionResponse;
export type GetTransactionApiArg = {
  transactionId: string;
};
export type RejectClaimApiResponse =
  /** status 200 Successful response */ ClaimResponse;
export type RejectClaimApiArg = {
  claimId: string;
  rejectClaimRequest: RejectClaimRequest;
};
export type SetSessionEndTimeApiResponse =
  /** status 200 Successful response */ SessionResponse;
export type SetSessionEndTimeApiArg = {
  sessionId: string;
  sessionEndTimeRequest: SessionEndTimeRequest;
};
export type ApproveClaimApiResponse =
  /** status 200 Successful response */ ClaimResponse;
export type ApproveClaimApiArg = {
  claimId: string;
  amountCents?: number | null;
};
export type DeactivateUserApiResponse =
  /** status 200 Successful response */ CompanyUserResponse;
export type DeactivateUserApiArg = {
  userId: string;
};
export type Role = "driver" | "admin";
export type Locale = "nl" | "en";
export type UserResponse = {
  id: string;
  email: string;
  name: string | null;
  companyId: string | null;
  companyName: string | null;
  role: Role;
  locale: Locale;
  bgLocation: boolean;
  hasPassword: boolean;
};
export type ErrorCode =
  | "account_deactivated"
  | "admin_required"
  | "already_linked"
  | "budget_exhausted"
  | "card_blocked"
  | "card_issuer_unavailable"
  | "card_not_issued"
  | "charge_token_already_requested"
  | "charge_token_not_shipped"
  | "claim_already_submitted"
  | "claim_amount_changed"
  | "claim_date_in_future"
  | "claim_date_too_old"
  | "claim_not_reviewable"
  | "company_not_linked"
  | "connector_occupied"
  | "connector_offline"
  | "idempotency_key_reused"
  | "incorrect_password"
  | "incorrect_token_number"
  | "internal_error"
  | "invalid_credentials"
  | "invalid_end_time"
  | "invalid_input"
  | "invalid_invite_code"
  | "invalid_license_plate"
  | "invalid_magic_link"
  | "invalid_receipt"
  | "malformed_request"
  | "method_not_allowed"
  | "not_found"
  | "rate_limited"
  | "receipt_resolution_too_high"
  | "receipt_too_large"
  | "region_not_allowed"
  | "remote_start_unsupported"
  | "request_too_large"
  | "route_not_found"
  | "route_too_long"
  | "routing_unavailable"
  | "search_unavailable"
  | "self_deactivation"
  | "service_not_allowed"
  | "service_unavailable"
  | "session_already_open"
  | "session_not_active"
  | "statement_period_in_future"
  | "unauthenticated"
  | "wallet_provisioning_refused";
export type ErrorResponse = {
  code: ErrorCode;
  message: string;
  fieldErrors?: {
    [key: string]: string;
  } | null;
  retryAfterSeconds?: number | null;
};
export type UpdateUserRequest = {
  name?: string | null;
  locale?: Locale | null;
  bgLocation?: boolean | null;
};
export type CardNetwork = "visa" | "mastercard";
export type CardStatus = "active" | "blocked";
export type CardResponse = {
  id: string;
  userId: string;
  /** Null until the issuer has created the card. */
  last4: string | null;
  network: CardNetwork | null;
  status: CardStatus;
  walletAdded: boolean;
  holderName: string;
  companyName: string;
};
export type UpdateCardRequest = {
  walletAdded: boolean;
};
export type ReadinessResponse = {
  isRedisReachable: boolean;
};
export type ClaimCategory = "fuel" | "parking" | "toll" | "transit" | "other";
export type ClaimStatus = "draft" | "submitted" | "approved" | "rejected";
export type ClaimResponse = {
  id: string;
  userId: string;
  amountCents: number;
  date: string;
  category: ClaimCategory;
  note: string;
  status: ClaimStatus;
  rejectReason: string | null;
  /** Changes when the receipt is replaced. */
  receiptId: string | null;
  receiptUri: string | null;
  submittedAt: string | null;
  reviewedAt: string | null;
};
export type ClaimListResponse = {
  items: ClaimResponse[];
  nextCursor: string | null;
};
export type CreateClaimRequest = {
  amountCents: number;
  /** Today in Amsterdam, or at most 90 days earlier. */
  date: string;
  category: ClaimCategory;
  note?: string;
  idempotencyKey: string;
};
export type SessionType = "charge" | "park";
export type SessionOrigin = "app" | "token";
export type SessionState =
  "starting" | "active" | "stopping" | "ended" | "failed";
export type FailureReason =
  | "timeout"
  | "refused"
  | "connector_occupied"
  | "connector_offline"
  | "not_supported"
  | "cancelled"
  | "invalidated";
export type SessionLocation = {
  id: string;
  name: string;
  address: string | null;
  city: string | null;
  lat: number;
  lon: number;
  zoneCode: string | null;
  boundary: number[][][][] | null;
};
export type ConnectorType =
  "type2" | "ccs" | "chademo" | "type1" | "domestic" | "other";
export type SessionConnector = {
  id: string;
  type: ConnectorType;
  kw: number | null;
  evseNumber: string | null;
};
export type SessionResponse = {
  id: string;
  userId: string;
  type: SessionType;
  origin: SessionOrigin;
  /** Increases with every update. */
  revision: number;
  state: SessionState;
  stateChangedAt: string;
  failedCommand: ("start" | "stop") | null;
  failureReason: FailureReason | null;
  startedAt: string;
  stopRequestedAt: string | null;
  /** When the server stops this parking session. */
  endsAt: string | null;
  /** Null while open, also after a failed stop. */
  endedAt: string | null;
  locationId: string | null;
  location: SessionLocation | null;
  connectorId: string | null;
  connector: SessionConnector | null;
  licensePlate: string | null;
  licensePlateCountryCode: string | null;
  kwh: number | null;
  powerKw: number | null;
  batteryPercent: number | null;
  currency: string;
  tariffCentsPerKwh: number | null;
  tariffCentsPerHour: number | null;
  /** In `currency`; an estimate until `isSettled`. */
  costCents: number | null;
  isSettled: boolean;
  transactionId: string | null;
};
export type SessionListResponse = {
  items: SessionResponse[];
  nextCursor: string | null;
};
export type StartSessionRequest = {
  type: SessionType;
  locationId: string;
  idempotencyKey: string;
  connectorId?: string | null;
  licensePlate?: string | null;
  licensePlateCountryCode?: string;
  endsAt?: string | null;
};
export type LocationType = "fuel" | "charge" | "park_zone" | "garage" | "wash";
export type CorridorPoint = {
  type: LocationType;
  lat: number;
  lon: number;
};
export type Network = "discount" | "extended" | "standalone" | "none";
export type Price = {
  cents: number;
  currency: string;
  unit: "litre" | "kwh" | "hour";
};
export type RouteStop = {
  id: string;
  type: LocationType;
  name: string;
  lat: number;
  lon: number;
  countryCode: string;
  network: Network;
  address: string | null;
  city: string | null;
  zoneCode: string | null;
  /** Of `fuelType` (default euro95), the lowest at `maxKw`, or per hour. */
  price: Price | null;
  /** Charge points; each serves one car at a time. */
  evseCount: number | null;
  availableCount: number | null;
  maxKw: number | null;
  metersAlongRoute: number;
  metersFromRoute: number;
  /** Has the lowest of several prices of its type's stops. */
  isCheapest: boolean;
};
export type RouteResponse = {
  distanceMeters: number;
  durationSeconds: number;
  /** [lon, lat] pairs, within 10 m of the road. */
  coordinates: number[][];
  /** Markers this close to the line are on the route. */
  corridorMeters: number;
  /** The locations from which the stops were selected, in driving order. */
  corridorPoints: CorridorPoint[];
  /** In driving order. */
  stops: RouteStop[];
};
export type FuelType =
  "euro95" | "super98" | "diesel" | "hvo100" | "lpg" | "cng" | "adblue";
export type PowerClass = 0 | 22 | 50 | 150 | 300;
export type LocationSummary = {
  id: string;
  type: LocationType;
  name: string;
  lat: number;
  lon: number;
  countryCode: string;
  network: Network;
  address: string | null;
  city: string | null;
  zoneCode: string | null;
  /** Of `fuelType` (default euro95), the lowest at `maxKw`, or per hour. */
  price: Price | null;
  /** Charge points; each serves one car at a time. */
  evseCount: number | null;
  availableCount: number | null;
  maxKw: number | null;
};
export type Cluster = {
  /** level/x/y of the grid cell; stable while the map pans. */
  id: string;
  lat: number;
  lon: number;
  locationCount: number;
  /** [minLon, minLat, maxLon, maxLat] of the grid cell. */
  bbox: number[];
};
export type ViewportResponse = {
  locations: LocationSummary[];
  clusters: Cluster[];
};
export type Service =
  "fuel" | "charge" | "park" | "garage" | "wash" | "expense";
export type Region = "NL" | "BENELUX" | "EUROPE";
export type PolicyResponse = {
  userId: string;
  services: Service[];
  region: Region;
  countryCodes: string[];
  updatedAt: string;
};
export type TokenPairResponse = {
  accessToken: string;
  refreshToken: string;
};
export type SignInRequest = {
  email: string;
  password: string;
};
export type MagicLinkPurpose = "sign_in" | "create_account" | "reset_password";
export type MagicLinkRequest = {
  email: string;
  purpose?: MagicLinkPurpose;
  /** Applies when the address has no account yet. */
  locale?: Locale;
};
export type BudgetResponse = {
  userId: string;
  service: Service;
  period: "month";
  periodStart: string;
  limitCents: number;
  /** The sum of the pending and settled transactions. */
  spentCents: number;
  /** Negative once the limit has been exceeded. */
  availableCents: number;
};
export type BudgetListResponse = {
  items: BudgetResponse[];
  periodStart: string;
  resetDate: string;
  /** Includes services that are no longer enabled. */
  totalSpentCents: number;
};
export type Destination = {
  name: string;
  /** The parts of the address that `name` lacks. */
  description: string | null;
  category: "city" | "address" | "poi";
  lat: number;
  lon: number;
};
export type DestinationList = {
  items: Destination[];
};
export type StatementResponse = {
  id: string;
  period: string;
  /** The address that receives the download link. */
  email: string;
};
export type StatementRequest = {
  period: string;
};
export type SetPasswordRequest = {
  /** Not needed for a first password, or within 15 minutes of a reset link. */
  currentPassword?: string | null;
  newPassword: string;
};
export type CompanyUserResponse = {
  id: string;
  email: string;
  name: string | null;
  role: Role;
  isActive: boolean;
};
export type CompanyUserListResponse = {
  items: CompanyUserResponse[];
  nextCursor: string | null;
};
export type ClaimantResponse = {
  name: string | null;
  email: string | null;
};
export type ReviewClaimResponse = {
  id: string;
  userId: string;
  amountCents: number;
  date: string;
  category: ClaimCategory;
  note: string;
  status: ClaimStatus;
  rejectReason: string | null;
  /** Changes when the receipt is replaced. */
  receiptId: string | null;
  receiptUri: string | null;
  submittedAt: string | null;
  reviewedAt: string | null;
  user: ClaimantResponse;
  isPossibleDuplicate: boolean;
};
export type ReviewClaimListResponse = {
  items: ReviewClaimResponse[];
  nextCursor: string | null;
};
export type ChargeTokenState =
  "none" | "requested" | "shipped" | "active" | "reported_lost" | "replaced";
export type AddressKind = "company" | "home";
export type DeliveryAddressResponse = {
  address: string;
  postalCode: string;
  city: string;
};
export type ReportReason = "lost" | "stolen";
export type ReportedTokenResponse = {
  id: string;
  state: ChargeTokenState;
  printedNumber: string;
  reportedAt: string;
  reason: ReportReason;
  incidentDate: string;
};
export type ChargeTokenResponse = {
  id: string | null;
  userId: string;
  state: ChargeTokenState;
  /** Whether the app must offer a token, once. */
  shouldPrompt: boolean;
  /** Null until the token is active. */
  printedNumber: string | null;
  addressKind: AddressKind | null;
  deliveryAddress: DeliveryAddressResponse | null;
  companyAddress: DeliveryAddressResponse;
  requestedAt: string | null;
  shippedAt: string | null;
  activatedAt: string | null;
  replacedToken: ReportedTokenResponse | null;
};
export type TransactionSource = "card" | "app" | "charge_token" | "expense";
export type TransactionStatus = "pending" | "settled" | "declined" | "reversed";
export type DeclineReason =
  | "budget_exhausted"
  | "card_blocked"
  | "issuer_declined"
  | "merchant_not_supported"
  | "region_not_allowed"
  | "service_not_allowed";
export type TransactionResponse = {
  id: string;
  userId: string;
  /** Null if the merchant matches no service. */
  service: Service | null;
  source: TransactionSource;
  status: TransactionStatus;
  declineReason: DeclineReason | null;
  /** Includes VAT. Negative for a refund or credit. */
  amountCents: number;
  currency: "EUR";
  vatCents: number | null;
  occurredAt: string;
  /** First day of the month in which the amount counts. */
  budgetMonth: string;
  locationId: string | null;
  merchantName: string | null;
  address: string | null;
  city: string | null;
  countryCode: string | null;
  kwh: number | null;
  litres: number | null;
  fuelType: string | null;
  durationSeconds: number | null;
  sessionId: string | null;
  claimId: string | null;
  claimCategory: string | null;
};
export type MonthTotalResponse = {
  budgetMonth: string;
  spentCents: number;
};
export type TransactionListResponse = {
  items: TransactionResponse[];
  nextCursor: string | null;
  /** The whole month's total under the service filter, for each month in `items`. */
  monthTotals: MonthTotalResponse[];
};
export type CompanyResponse = {
  id: string;
  name: string;
  inviteCode: string;
};
export type ClaimTotalsResponse = {
  awaitingApprovalCents: number;
  /** Approved in the month that starts on `periodStart`. */
  approvedCents: number;
  periodStart: string;
};
export type LicensePlateResponse = {
  id: string;
  licensePlate: string;
  countryCode: string;
};
export type LicensePlateListResponse = {
  items: LicensePlateResponse[];
};
export type LicensePlateRequest = {
  licensePlate: string;
  countryCode?: string;
};
export type AuditLogEntryResponse = {
  adminId: string;
  action: string;
  targetId: string;
  details: {
    [key: string]: any;
  };
  createdAt: string;
};
export type AuditLogResponse = {
  items: AuditLogEntryResponse[];
  nextCursor: string | null;
};
export type LocationList = {
  items: LocationSummary[];
};
export type NearbyLocation = {
  id: string;
  type: LocationType;
  name: string;
  lat: number;
  lon: number;
  countryCode: string;
  network: Network;
  address: string | null;
  city: string | null;
  zoneCode: string | null;
  /** Of `fuelType` (default euro95), the lowest at `maxKw`, or per hour. */
  price: Price | null;
  /** Charge points; each serves one car at a time. */
  evseCount: number | null;
  availableCount: number | null;
  maxKw: number | null;
  distanceMeters: number;
};
export type NearbyLocationList = {
  items: NearbyLocation[];
};
export type MagicLinkSignInResponse = {
  accessToken: string;
  refreshToken: string;
  purpose: MagicLinkPurpose;
};
export type RedeemMagicLinkRequest = {
  code: string;
};
export type LinkCompanyRequest = {
  /** Case, spaces and dashes are ignored. */
  inviteCode: string;
};
export type HomeAddress = {
  /** Street and number. */
  address: string;
  postalCode: string;
  city: string;
};
export type TokenReportRequest = {
  addressKind?: AddressKind;
  homeAddress?: HomeAddress | null;
  reason: ReportReason;
  incidentDate: string;
};
export type TokenDeliveryRequest = {
  addressKind?: AddressKind;
  homeAddress?: HomeAddress | null;
};
export type ApplePayloadResponse = {
  encryptedPassData: string;
  activationData: string;
  ephemeralPublicKey: string;
};
export type GoogleAddressResponse = {
  name: string;
  addressOne: string;
  addressTwo: string;
  locality: string;
  administrativeArea: string;
  countryCode: string;
  postalCode: string;
  phoneNumber: string;
};
export type GooglePayloadResponse = {
  network: CardNetwork;
  opaquePaymentCard: string;
  cardHolderName: string;
  lastDigits: string;
  userAddress: GoogleAddressResponse;
};
export type WalletProvisionResponse = {
  apple: ApplePayloadResponse | null;
  google: GooglePayloadResponse | null;
};
export type AppleProvisionRequest = {
  wallet: "apple";
  nonce: string;
  nonceSignature: string;
  certificates: string[];
};
export type GoogleProvisionRequest = {
  wallet: "google";
  deviceId: string;
  walletAccountId: string;
};
export type WalletProvisionRequest =
  AppleProvisionRequest | GoogleProvisionRequest;
export type TokenActivationRequest = {
  printedNumber: string;
};
export type DuplicateCheckResponse = {
  duplicateOf: ("claim" | "payment") | null;
  /** The merchant of the matching payment. */
  merchantName: string | null;
};
export type CorrectClaimRequest = {
  amountCents: number;
  /** Today in Amsterdam, or at most 90 days earlier. */
  date: string;
  category: ClaimCategory;
  note?: string;
  /** Keeps a repeated correction from being submitted twice. */
  idempotencyKey?: string | null;
};
export type PolicySettings = {
  services: Service[];
  region: Region;
  limitCentsByService: {
    [key: string]: number;
  };
};
export type OpeningChange = {
  timestamp: string;
  /** In the location's time zone; 1 is Monday. */
  weekday: number;
  localTime: string;
  /** Calendar days from today in the location's time zone. */
  dayOffset: number;
};
export type OpeningState = {
  status: "open" | "closed" | "unknown";
  isAlwaysOpen: boolean;
  nextChange: OpeningChange | null;
};
export type OpeningPeriod = {
  /** 1 is Monday. */
  weekday: number;
  startTime: string;
  /** At most 24:00. If not after `startTime`, on the next day. */
  endTime: string;
};
export type FuelPrice = {
  fuel: FuelType;
  centsPerLitre: number;
};
export type ConnectorStatus = "available" | "occupied" | "offline";
export type FeeType = "start" | "time" | "idle" | "energy" | "minimum";
export type Fee = {
  type: FeeType;
  amountCents: number;
  afterMinutes: number | null;
  afterKwh: number | null;
  startTime: string | null;
  endTime: string | null;
  weekdays: number[] | null;
};
export type ConnectorResponse = {
  id: string;
  /** Connectors of one charge point share this ID and a status. */
  evseId: string;
  /** As printed on the charge point. */
  evseNumber: string | null;
  type: ConnectorType;
  kw: number | null;
  status: ConnectorStatus;
  statusUpdatedAt: string;
  canStartRemotely: boolean;
  tariffCentsPerKwh: number | null;
  currency: string | null;
  fees: Fee[];
};
export type WashType = "rollover" | "lane" | "self_service";
export type LocationResponse = {
  id: string;
  type: LocationType;
  name: string;
  lat: number;
  lon: number;
  countryCode: string;
  network: Network;
  address: string | null;
  city: string | null;
  zoneCode: string | null;
  /** Of `fuelType` (default euro95), the lowest at `maxKw`, or per hour. */
  price: Price | null;
  /** Charge points; each serves one car at a time. */
  evseCount: number | null;
  availableCount: number | null;
  maxKw: number | null;
  postalCode: string | null;
  operatorName: string | null;
  timeZone: string;
  openingState: OpeningState;
  openingHours: OpeningPeriod[] | null;
  fuelPrices: FuelPrice[];
  connectors: ConnectorResponse[];
  tariffCentsPerHour: number | null;
  /** GeoJSON MultiPolygon coordinates: polygons, rings, then [lon, lat]. */
  boundary: number[][][][] | null;
  washType: WashType | null;
};
export type ReceiptSize = "full" | "thumbnail";
export type ReceiptUploadRequest = {
  file: Blob;
};
export type RejectClaimRequest = {
  /** Shown to the driver. */
  reason: string;
};
export type SessionEndTimeRequest = {
  endsAt: string | null;
};
