import Ionicons from "@expo/vector-icons/Ionicons";
import {colours} from "@/components/theme";

export default function Icon({name, size = 24, colour = colours.accent}) {
    return <Ionicons name={name} size={size} color={colour} aria-hidden />;
}
