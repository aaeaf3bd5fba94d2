export const colours = {
    primary: "#FFA500",
    secondary: "#FEC967",
    accent: "#9A5200",
    onPrimary: "#000000",
    ground: "#F2F2F2",
    surface: "#FFFFFF",
    notice: "#FFF1D6",
    text: "#111111",
    quiet: "#595959",
    outline: "#767676",
    hairline: "#C4C4C4",
    grid: "#DDDDDD",
    error: "#B3261E",
    whatIf: "#1F4E9E",
    bar: "#5F6B76",
    toast: "#262626",
    backdrop: "rgba(0, 0, 0, 0.5)",
    bands: ["#1B8A2F", "#90D977", "#F7DC2B", "#FF8C00", "#D92B1F"],
};

export const space = {tiny: 4, small: 8, medium: 12, normal: 16, large: 24};
export const radius = 6;
export const touchSize = 44;
export const columnWidth = 640;

export const type = {
    hero: {fontSize: 40, fontWeight: "bold"},
    figure: {fontSize: 22, fontWeight: "bold"},
    title: {fontSize: 24},
    question: {fontSize: 20},
    heading: {fontSize: 18, fontWeight: "bold"},
    body: {fontSize: 16},
    strong: {fontSize: 16, fontWeight: "bold"},
    detail: {fontSize: 14, color: colours.quiet},
    note: {fontSize: 12, color: colours.quiet},
    error: {fontSize: 14, color: colours.error},
    axis: {fontSize: 11, color: colours.quiet},
};

export const headerOptions = {
    headerStyle: {backgroundColor: colours.primary},
    headerTintColor: colours.onPrimary,
};
