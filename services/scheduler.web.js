// A browser cannot schedule a notification. Nothing else is called once the permission says so.
export const scheduler = {
    permission: async () => "browser",
};
