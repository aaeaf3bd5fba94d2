import {BottomTabBar} from "@react-navigation/bottom-tabs";
import {Tabs} from "expo-router";
import {useSafeAreaInsets} from "react-native-safe-area-context";
import ToastSlot from "@/components/overlays/ToastSlot";
import {screenLayout} from "@/components/shell/screenLayout";
import {colours, headerOptions, type} from "@/components/theme";
import Icon from "@/components/ui/Icon";
import {useReminderUpkeep} from "@/store/reminders";

export const unstable_settings = {anchor: "(home)"};

const TABS = [
    {name: "(home)", title: "Home", icon: "home", headerShown: false},
    {name: "(grades)", title: "Grades", icon: "school", headerShown: false},
    {name: "plan", title: "Plan", icon: "calendar"},
    {name: "notes", title: "Notes", icon: "document-text"},
    {name: "settings", title: "Settings", icon: "settings"},
];

const BAR_HEIGHT = 56;

const OPTIONS = {
    ...headerOptions,
    tabBarActiveTintColor: colours.accent,
    tabBarInactiveTintColor: colours.quiet,
    tabBarLabelStyle: {fontSize: type.note.fontSize},
    tabBarLabelPosition: "below-icon",
    // The bar has a fixed height on both platforms, so larger labels would be clipped.
    tabBarAllowFontScaling: false,
};

const tabIcon = (icon) =>
    function renderIcon({focused, color}) {
        return <Icon name={focused ? icon : `${icon}-outline`} colour={color} />;
    };

const renderTabBar = (props) => (
    <>
        <ToastSlot />
        <BottomTabBar {...props} />
    </>
);

export default function TabsLayout() {
    const {bottom} = useSafeAreaInsets();
    useReminderUpkeep();
    return (
        <Tabs
            tabBar={renderTabBar}
            screenLayout={screenLayout}
            screenOptions={{...OPTIONS, tabBarStyle: {height: BAR_HEIGHT + bottom}}}
        >
            {TABS.map(({name, icon, ...options}) => (
                <Tabs.Screen
                    key={name}
                    name={name}
                    options={{...options, tabBarAccessibilityLabel: options.title, tabBarIcon: tabIcon(icon)}}
                />
            ))}
        </Tabs>
    );
}
