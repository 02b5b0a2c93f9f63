import { baseApi as api } from "../baseApi";
export const addTagTypes = [
    "Me",
    "Auth",
    "Card",
    "Health",
    "Policy",
    "Budgets",
    "Admin",
    "ChargeToken",
    "Transactions",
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
        checkHealth: build.query({
            query: () => ({ url: `/health` }),
            providesTags: ["Health"],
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
        markChargeTokenPromptShown: build.mutation({
            query: () => ({ url: `/charge-token/prompt-shown`, method: "POST" }),
            invalidatesTags: ["ChargeToken"],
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
        getTransaction: build.query({
            query: (queryArg) => ({
                url: `/transactions/${encodeURIComponent(String(queryArg.transactionId))}`,
            }),
            providesTags: ["Transactions"],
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
export const { useGetMeQuery, useLazyGetMeQuery, useUpdateMeMutation, useDeleteAccountMutation, useGetCardQuery, useLazyGetCardQuery, useUpdateCardMutation, useCheckReadinessQuery, useLazyCheckReadinessQuery, useCheckHealthQuery, useLazyCheckHealthQuery, useGetPolicyQuery, useLazyGetPolicyQuery, useSignInMutation, useRequestMagicLinkMutation, useListBudgetsQuery, useLazyListBudgetsQuery, useBlockCardMutation, useSignOutMutation, useSetPasswordMutation, useListCompanyUsersQuery, useLazyListCompanyUsersQuery, useRefreshTokensMutation, useUnblockCardMutation, useGetChargeTokenQuery, useLazyGetChargeTokenQuery, useListTransactionsQuery, useLazyListTransactionsQuery, useGetCompanyQuery, useLazyGetCompanyQuery, useListAuditLogQuery, useLazyListAuditLogQuery, useRedeemMagicLinkMutation, useLinkCompanyMutation, useReportChargeTokenMutation, useRequestChargeTokenMutation, useProvisionWalletMutation, useActivateChargeTokenMutation, useMarkChargeTokenPromptShownMutation, useGetDefaultPolicyQuery, useLazyGetDefaultPolicyQuery, useSetDefaultPolicyMutation, useRotateInviteCodeMutation, useGetUserPolicyQuery, useLazyGetUserPolicyQuery, useSetUserPolicyMutation, useGetTransactionQuery, useLazyGetTransactionQuery, useDeactivateUserMutation, } = injectedRtkApi;
