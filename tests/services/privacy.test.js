import {adSlot} from "@/services/adSlot";
import {expo} from "../../app.json";

test("the app's configuration allows no backup, no updates and no network", () => {
    expect(expo).toMatchObject({
        updates: {enabled: false},
        android: {
            allowBackup: false,
            permissions: [
                "android.permission.POST_NOTIFICATIONS",
                "android.permission.RECEIVE_BOOT_COMPLETED",
                "android.permission.SCHEDULE_EXACT_ALARM",
            ],
            blockedPermissions: expect.arrayContaining(["android.permission.INTERNET"]),
        },
    });
});

test("the production ad slot has no ad", async () => {
    await expect(adSlot.load({nonPersonalised: true})).rejects.toThrow("No ad is available");
});
