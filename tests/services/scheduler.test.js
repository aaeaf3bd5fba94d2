import {isRunningInExpoGo} from "expo";
import * as Notifications from "expo-notifications";
import {Platform} from "react-native";
import {scheduler} from "@/services/scheduler";

jest.mock("expo", () => ({...jest.requireActual("expo"), isRunningInExpoGo: jest.fn()}));
jest.mock("expo-notifications", () => ({
    ...jest.requireActual("expo-notifications/build/Notifications.types"),
    ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    cancelScheduledNotificationAsync: jest.fn(),
    getAllScheduledNotificationsAsync: jest.fn(),
}));

beforeEach(() => {
    jest.resetAllMocks();
    Notifications.requestPermissionsAsync.mockResolvedValue({status: "granted"});
    Notifications.getPermissionsAsync.mockResolvedValue({status: "undetermined", canAskAgain: true});
});

test.each([
    [{status: "granted", canAskAgain: true}, true, "granted", 0],
    [{status: "denied", canAskAgain: false}, true, "denied", 0],
    [{status: "undetermined", canAskAgain: true}, false, "undetermined", 0],
    [{status: "undetermined", canAskAgain: true}, true, "granted", 1],
    [{status: "denied", canAskAgain: true}, false, "undetermined", 0],
    [{status: "denied", canAskAgain: true}, true, "granted", 1],
])("%j, asking %s, is %s after %d prompts", async (current, ask, result, prompts) => {
    Notifications.getPermissionsAsync.mockResolvedValue(current);
    expect(await scheduler.permission({ask})).toBe(result);
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(prompts);
});

test("the channel and the foreground handler are set before the prompt, once per launch", async () => {
    let launched;
    jest.isolateModules(() => (launched = require("@/services/scheduler").scheduler));
    Notifications.setNotificationChannelAsync.mockRejectedValueOnce(new Error("No channel"));
    await expect(launched.permission({ask: true})).rejects.toThrow("No channel");
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

    await launched.permission({ask: true});
    await launched.permission();
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(2);
    expect(Notifications.setNotificationHandler).toHaveBeenCalledTimes(2);
    const [{handleNotification}] = Notifications.setNotificationHandler.mock.calls[0];
    expect(await handleNotification()).toMatchObject({shouldShowBanner: true, shouldShowList: true});
});

test("a reminder has a trigger that the library accepts, and is found and cancelled by its id", async () => {
    const date = new Date(2027, 0, 7, 15, 45);
    Notifications.scheduleNotificationAsync.mockResolvedValue("id");
    expect(await scheduler.schedule(date, {id: "id", title: "Study session", body: "Math at 16:00", key: "key"})).toBe(
        "id",
    );

    const [{identifier, content, trigger}] = Notifications.scheduleNotificationAsync.mock.calls[0];
    const {parseTrigger} = jest.requireActual("expo-notifications/build/scheduleNotificationAsync");
    expect(parseTrigger(trigger)).toEqual({type: "date", timestamp: date.getTime(), channelId: "study-reminders"});

    Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([{identifier, content}]);
    expect(await scheduler.pending()).toEqual([{id: "id", key: "key"}]);
    await scheduler.cancel("id");
    expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith("id");
});

test("Expo Go on Android, and only there, leaves the library alone", async () => {
    isRunningInExpoGo.mockReturnValue(true);
    const isAndroid = Platform.OS === "android";
    expect(await scheduler.permission()).toBe(isAndroid ? "expo-go" : "undetermined");
    expect(Notifications.getPermissionsAsync).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
});
