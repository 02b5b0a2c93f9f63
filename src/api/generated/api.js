import { baseApi as api } from "../baseApi";
export const addTagTypes = ["Me", "Auth", "Health", "Policy", "Admin"];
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
export const { useGetMeQuery, useLazyGetMeQuery, useUpdateMeMutation, useDeleteAccountMutation, useCheckReadinessQuery, useLazyCheckReadinessQuery, useCheckHealthQuery, useLazyCheckHealthQuery, useGetPolicyQuery, useLazyGetPolicyQuery, useSignInMutation, useRequestMagicLinkMutation, useSignOutMutation, useSetPasswordMutation, useListCompanyUsersQuery, useLazyListCompanyUsersQuery, useRefreshTokensMutation, useGetCompanyQuery, useLazyGetCompanyQuery, useListAuditLogQuery, useLazyListAuditLogQuery, useRedeemMagicLinkMutation, useLinkCompanyMutation, useGetDefaultPolicyQuery, useLazyGetDefaultPolicyQuery, useSetDefaultPolicyMutation, useRotateInviteCodeMutation, useGetUserPolicyQuery, useLazyGetUserPolicyQuery, useSetUserPolicyMutation, useDeactivateUserMutation, } = injectedRtkApi;
