import { baseApi as api } from "../baseApi";
export const addTagTypes = [
    "Me",
    "Auth",
    "Card",
    "Health",
    "Claims",
    "Sessions",
    "Geo",
    "Locations",
    "Policy",
    "Budgets",
    "Statements",
    "Admin",
    "ChargeToken",
    "Transactions",
    "LicensePlates",
];
const injectedRtkApi = api
    .enhanceEndpoints({
    addTagTypes,
})
    .injectEndpoints({
    endpoints: (build) => ({
        getMe: build.query({
            query: () => ({ url: `/me` }),
            providesTags: ["Me"],
        }),
        updateMe: build.mutation({
            query: (queryArg) => ({
                url: `/me`,
                method: "PATCH",
                body: queryArg.updateUserRequest,
            }),
            invalidatesTags: ["Me"],
        }),
        deleteAccount: build.mutation({
            query: () => ({ url: `/me`, method: "DELETE" }),
            invalidatesTags: ["Auth"],
        }),
        getCard: build.query({
            query: () => ({ url: `/card` }),
            providesTags: ["Card"],
        }),
        updateCard: build.mutation({
            query: (queryArg) => ({
                url: `/card`,
                method: "PATCH",
                body: queryArg.updateCardRequest,
            }),
            invalidatesTags: ["Card"],
        }),
        checkReadiness: build.query({
            query: () => ({ url: `/ready` }),
            providesTags: ["Health"],
        }),
        listClaims: build.query({
            query: (queryArg) => ({
                url: `/claims`,
                params: {
                    limit: queryArg.limit,
                    status: queryArg.status,
                    cursor: queryArg.cursor,
                },
            }),
            providesTags: ["Claims"],
        }),
        createClaim: build.mutation({
            query: (queryArg) => ({
                url: `/claims`,
                method: "POST",
                body: queryArg.createClaimRequest,
            }),
            invalidatesTags: ["Claims"],
        }),
        checkHealth: build.query({
            query: () => ({ url: `/health` }),
            providesTags: ["Health"],
        }),
        listSessions: build.query({
            query: (queryArg) => ({
                url: `/sessions`,
                params: {
                    limit: queryArg.limit,
                    open: queryArg.open,
                    cursor: queryArg.cursor,
                },
            }),
            providesTags: ["Sessions"],
        }),
        startSession: build.mutation({
            query: (queryArg) => ({
                url: `/sessions`,
                method: "POST",
                body: queryArg.startSessionRequest,
            }),
            invalidatesTags: ["Sessions"],
        }),
        getRoute: build.query({
            query: (queryArg) => ({
                url: `/geo/route`,
                params: {
                    types: queryArg.types,
                    fuelNetwork: queryArg.fuelNetwork,
                    fuelType: queryArg.fuelType,
                    connectorType: queryArg.connectorType,
                    minKw: queryArg.minKw,
                    availableOnly: queryArg.availableOnly,
                    originLat: queryArg.originLat,
                    originLon: queryArg.originLon,
                    destinationLat: queryArg.destinationLat,
                    destinationLon: queryArg.destinationLon,
                },
            }),
            providesTags: ["Geo"],
        }),
        listLocations: build.query({
            query: (queryArg) => ({
                url: `/locations`,
                params: {
                    types: queryArg.types,
                    fuelNetwork: queryArg.fuelNetwork,
                    fuelType: queryArg.fuelType,
                    connectorType: queryArg.connectorType,
                    minKw: queryArg.minKw,
                    availableOnly: queryArg.availableOnly,
                    bbox: queryArg.bbox,
                },
            }),
            providesTags: ["Locations"],
        }),
        getPolicy: build.query({
            query: () => ({ url: `/me/policy` }),
            providesTags: ["Policy"],
        }),
        signIn: build.mutation({
            query: (queryArg) => ({
                url: `/auth/login`,
                method: "POST",
                body: queryArg.signInRequest,
            }),
            invalidatesTags: ["Auth"],
        }),
        requestMagicLink: build.mutation({
            query: (queryArg) => ({
                url: `/auth/magic`,
                method: "POST",
                body: queryArg.magicLinkRequest,
            }),
            invalidatesTags: ["Auth"],
        }),
        listBudgets: build.query({
            query: () => ({ url: `/me/budgets` }),
            providesTags: ["Budgets"],
        }),
        blockCard: build.mutation({
            query: () => ({ url: `/card/block`, method: "POST" }),
            invalidatesTags: ["Card"],
        }),
        searchDestinations: build.query({
            query: (queryArg) => ({
                url: `/geo/search`,
                params: {
                    q: queryArg.q,
                    lat: queryArg.lat,
                    lon: queryArg.lon,
                },
            }),
            providesTags: ["Geo"],
        }),
        requestStatement: build.mutation({
            query: (queryArg) => ({
                url: `/statements`,
                method: "POST",
                body: queryArg.statementRequest,
            }),
            invalidatesTags: ["Statements"],
        }),
        signOut: build.mutation({
            query: () => ({ url: `/auth/logout`, method: "POST" }),
            invalidatesTags: ["Auth"],
        }),
        setPassword: build.mutation({
            query: (queryArg) => ({
                url: `/me/password`,
                method: "PUT",
                body: queryArg.setPasswordRequest,
            }),
            invalidatesTags: ["Me"],
        }),
        listCompanyUsers: build.query({
            query: (queryArg) => ({
                url: `/admin/users`,
                params: {
                    limit: queryArg.limit,
                    search: queryArg.search,
                    cursor: queryArg.cursor,
                },
            }),
            providesTags: ["Admin"],
        }),
        refreshTokens: build.mutation({
            query: () => ({ url: `/auth/refresh`, method: "POST" }),
            invalidatesTags: ["Auth"],
        }),
        listCompanyClaims: build.query({
            query: (queryArg) => ({
                url: `/admin/claims`,
                params: {
                    limit: queryArg.limit,
                    status: queryArg.status,
                    cursor: queryArg.cursor,
                },
            }),
            providesTags: ["Admin"],
        }),
        unblockCard: build.mutation({
            query: () => ({ url: `/card/unblock`, method: "POST" }),
            invalidatesTags: ["Card"],
        }),
        getChargeToken: build.query({
            query: () => ({ url: `/charge-token` }),
            providesTags: ["ChargeToken"],
        }),
        listTransactions: build.query({
            query: (queryArg) => ({
                url: `/transactions`,
                params: {
                    limit: queryArg.limit,
                    service: queryArg.service,
                    cursor: queryArg.cursor,
                },
            }),
            providesTags: ["Transactions"],
        }),
        getCompany: build.query({
            query: () => ({ url: `/admin/company` }),
            providesTags: ["Admin"],
        }),
        getClaimTotals: build.query({
            query: () => ({ url: `/claims/totals` }),
            providesTags: ["Claims"],
        }),
        listLicensePlates: build.query({
            query: () => ({ url: `/license-plates` }),
            providesTags: ["LicensePlates"],
        }),
        saveLicensePlate: build.mutation({
            query: (queryArg) => ({
                url: `/license-plates`,
                method: "POST",
                body: queryArg.licensePlateRequest,
            }),
            invalidatesTags: ["LicensePlates"],
        }),
        listAuditLog: build.query({
            query: (queryArg) => ({
                url: `/admin/audit-log`,
                params: {
                    limit: queryArg.limit,
                    cursor: queryArg.cursor,
                },
            }),
            providesTags: ["Admin"],
        }),
        listZonesByCode: build.query({
            query: (queryArg) => ({
                url: `/locations/zones`,
                params: {
                    code: queryArg.code,
                },
            }),
            providesTags: ["Locations"],
        }),
        listNearbyLocations: build.query({
            query: (queryArg) => ({
                url: `/locations/nearby`,
                params: {
                    lat: queryArg.lat,
                    lon: queryArg.lon,
                    types: queryArg.types,
                    fuelNetwork: queryArg.fuelNetwork,
                    fuelType: queryArg.fuelType,
                    connectorType: queryArg.connectorType,
                    minKw: queryArg.minKw,
                    availableOnly: queryArg.availableOnly,
                    sort: queryArg.sort,
                    radiusMeters: queryArg.radiusMeters,
                    limit: queryArg.limit,
                },
            }),
            providesTags: ["Locations"],
        }),
        redeemMagicLink: build.mutation({
            query: (queryArg) => ({
                url: `/auth/magic/redeem`,
                method: "POST",
                body: queryArg.redeemMagicLinkRequest,
            }),
            invalidatesTags: ["Auth"],
        }),
        linkCompany: build.mutation({
            query: (queryArg) => ({
                url: `/auth/link-company`,
                method: "POST",
                body: queryArg.linkCompanyRequest,
            }),
            invalidatesTags: ["Me"],
        }),
        reportChargeToken: build.mutation({
            query: (queryArg) => ({
                url: `/charge-token/report`,
                method: "POST",
                body: queryArg.tokenReportRequest,
            }),
            invalidatesTags: ["ChargeToken"],
        }),
        requestChargeToken: build.mutation({
            query: (queryArg) => ({
                url: `/charge-token/request`,
                method: "POST",
                body: queryArg.tokenDeliveryRequest,
            }),
            invalidatesTags: ["ChargeToken"],
        }),
        provisionWallet: build.mutation({
            query: (queryArg) => ({
                url: `/card/wallet-provision`,
                method: "POST",
                body: queryArg.walletProvisionRequest,
            }),
            invalidatesTags: ["Card"],
        }),
        activateChargeToken: build.mutation({
            query: (queryArg) => ({
                url: `/charge-token/activate`,
                method: "POST",
                body: queryArg.tokenActivationRequest,
            }),
            invalidatesTags: ["ChargeToken"],
        }),
        checkDuplicateClaim: build.query({
            query: (queryArg) => ({
                url: `/claims/duplicate-check`,
                params: {
                    amountCents: queryArg.amountCents,
                    date: queryArg.date,
                },
            }),
            providesTags: ["Claims"],
        }),
        getClaim: build.query({
            query: (queryArg) => ({
                url: `/claims/${encodeURIComponent(String(queryArg.claimId))}`,
            }),
            providesTags: ["Claims"],
        }),
        correctClaim: build.mutation({
            query: (queryArg) => ({
                url: `/claims/${encodeURIComponent(String(queryArg.claimId))}`,
                method: "PUT",
                body: queryArg.correctClaimRequest,
            }),
            invalidatesTags: ["Claims"],
        }),
        listZonesAtPosition: build.query({
            query: (queryArg) => ({
                url: `/locations/zones/nearby`,
                params: {
                    lat: queryArg.lat,
                    lon: queryArg.lon,
                },
            }),
            providesTags: ["Locations"],
        }),
        markChargeTokenPromptShown: build.mutation({
            query: () => ({ url: `/charge-token/prompt-shown`, method: "POST" }),
            invalidatesTags: ["ChargeToken"],
        }),
        getSession: build.query({
            query: (queryArg) => ({
                url: `/sessions/${encodeURIComponent(String(queryArg.sessionId))}`,
            }),
            providesTags: ["Sessions"],
        }),
        getDefaultPolicy: build.query({
            query: () => ({ url: `/admin/company/default-policy` }),
            providesTags: ["Admin"],
        }),
        setDefaultPolicy: build.mutation({
            query: (queryArg) => ({
                url: `/admin/company/default-policy`,
                method: "PUT",
                body: queryArg.policySettings,
            }),
            invalidatesTags: ["Admin"],
        }),
        getLocation: build.query({
            query: (queryArg) => ({
                url: `/locations/${encodeURIComponent(String(queryArg.locationId))}`,
                params: {
                    types: queryArg.types,
                    fuelNetwork: queryArg.fuelNetwork,
                    fuelType: queryArg.fuelType,
                    connectorType: queryArg.connectorType,
                    minKw: queryArg.minKw,
                    availableOnly: queryArg.availableOnly,
                },
            }),
            providesTags: ["Locations"],
        }),
        getReceipt: build.query({
            query: (queryArg) => ({
                url: `/claims/${encodeURIComponent(String(queryArg.claimId))}/receipt`,
                params: {
                    size: queryArg.size,
                },
            }),
            providesTags: ["Claims"],
        }),
        uploadReceipt: build.mutation({
            query: (queryArg) => ({
                url: `/claims/${encodeURIComponent(String(queryArg.claimId))}/receipt`,
                method: "POST",
                body: queryArg.receiptUploadRequest,
            }),
            invalidatesTags: ["Claims"],
        }),
        deleteLicensePlate: build.mutation({
            query: (queryArg) => ({
                url: `/license-plates/${encodeURIComponent(String(queryArg.plateId))}`,
                method: "DELETE",
            }),
            invalidatesTags: ["LicensePlates"],
        }),
        stopSession: build.mutation({
            query: (queryArg) => ({
                url: `/sessions/${encodeURIComponent(String(queryArg.sessionId))}/stop`,
                method: "POST",
            }),
            invalidatesTags: ["Sessions"],
        }),
        rotateInviteCode: build.mutation({
            query: () => ({
                url: `/admin/company/rotate-invite-code`,
                method: "POST",
            }),
            invalidatesTags: ["Admin"],
        }),
        getUserPolicy: build.query({
            query: (queryArg) => ({
                url: `/admin/users/${encodeURIComponent(String(queryArg.userId))}/policy`,
            }),
            providesTags: ["Admin"],
        }),
        setUserPolicy: build.mutation({
            query: (queryArg) => ({
                url: `/admin/users/${encodeURIComponent(String(queryArg.userId))}/policy`,
                method: "PUT",
                body: queryArg.policySettings,
            }),
            invalidatesTags: ["Admin"],
        }),
        listUserBudgets: build.query({
            query: (queryArg) => ({
                url: `/admin/users/${encodeURIComponent(String(queryArg.userId))}/budgets`,
            }),
            providesTags: ["Admin"],
        }),
        getTransaction: build.query({
            query: (queryArg) => ({
                url: `/transactions/${encodeURIComponent(String(queryArg.transactionId))}`,
            }),
            providesTags: ["Transactions"],
        }),
        rejectClaim: build.mutation({
            query: (queryArg) => ({
                url: `/admin/claims/${encodeURIComponent(String(queryArg.claimId))}/reject`,
                method: "POST",
                body: queryArg.rejectClaimRequest,
            }),
            invalidatesTags: ["Admin"],
        }),
        setSessionEndTime: build.mutation({
            query: (queryArg) => ({
                url: `/sessions/${encodeURIComponent(String(queryArg.sessionId))}/end-time`,
                method: "PUT",
                body: queryArg.sessionEndTimeRequest,
            }),
            invalidatesTags: ["Sessions"],
        }),
        approveClaim: build.mutation({
            query: (queryArg) => ({
                url: `/admin/claims/${encodeURIComponent(String(queryArg.claimId))}/approve`,
                method: "POST",
                params: {
                    amountCents: queryArg.amountCents,
                },
            }),
            invalidatesTags: ["Admin"],
        }),
        deactivateUser: build.mutation({
            query: (queryArg) => ({
                url: `/admin/users/${encodeURIComponent(String(queryArg.userId))}/deactivate`,
                method: "POST",
            }),
            invalidatesTags: ["Admin"],
        }),
    }),
    overrideExisting: false,
});
export { injectedRtkApi as api };
export const { useGetMeQuery, useLazyGetMeQuery, useUpdateMeMutation, useDeleteAccountMutation, useGetCardQuery, useLazyGetCardQuery, useUpdateCardMutation, useCheckReadinessQuery, useLazyCheckReadinessQuery, useListClaimsQuery, useLazyListClaimsQuery, useCreateClaimMutation, useCheckHealthQuery, useLazyCheckHealthQuery, useListSessionsQuery, useLazyListSessionsQuery, useStartSessionMutation, useGetRouteQuery, useLazyGetRouteQuery, useListLocationsQuery, useLazyListLocationsQuery, useGetPolicyQuery, useLazyGetPolicyQuery, useSignInMutation, useRequestMagicLinkMutation, useListBudgetsQuery, useLazyListBudgetsQuery, useBlockCardMutation, useSearchDestinationsQuery, useLazySearchDestinationsQuery, useRequestStatementMutation, useSignOutMutation, useSetPasswordMutation, useListCompanyUsersQuery, useLazyListCompanyUsersQuery, useRefreshTokensMutation, useListCompanyClaimsQuery, useLazyListCompanyClaimsQuery, useUnblockCardMutation, useGetChargeTokenQuery, useLazyGetChargeTokenQuery, useListTransactionsQuery, useLazyListTransactionsQuery, useGetCompanyQuery, useLazyGetCompanyQuery, useGetClaimTotalsQuery, useLazyGetClaimTotalsQuery, useListLicensePlatesQuery, useLazyListLicensePlatesQuery, useSaveLicensePlateMutation, useListAuditLogQuery, useLazyListAuditLogQuery, useListZonesByCodeQuery, useLazyListZonesByCodeQuery, useListNearbyLocationsQuery, useLazyListNearbyLocationsQuery, useRedeemMagicLinkMutation, useLinkCompanyMutation, useReportChargeTokenMutation, useRequestChargeTokenMutation, useProvisionWalletMutation, useActivateChargeTokenMutation, useCheckDuplicateClaimQuery, useLazyCheckDuplicateClaimQuery, useGetClaimQuery, useLazyGetClaimQuery, useCorrectClaimMutation, useListZonesAtPositionQuery, useLazyListZonesAtPositionQuery, useMarkChargeTokenPromptShownMutation, useGetSessionQuery, useLazyGetSessionQuery, useGetDefaultPolicyQuery, useLazyGetDefaultPolicyQuery, useSetDefaultPolicyMutation, useGetLocationQuery, useLazyGetLocationQuery, useGetReceiptQuery, useLazyGetReceiptQuery, useUploadReceiptMutation, useDeleteLicensePlateMutation, useStopSessionMutation, useRotateInviteCodeMutation, useGetUserPolicyQuery, useLazyGetUserPolicyQuery, useSetUserPolicyMutation, useListUserBudgetsQuery, useLazyListUserBudgetsQuery, useGetTransactionQuery, useLazyGetTransactionQuery, useRejectClaimMutation, useSetSessionEndTimeMutation, useApproveClaimMutation, useDeactivateUserMutation, } = injectedRtkApi;
