import {StyleSheet} from "react-native";
import Icon from "../Icon";
import Touchable from "./Touchable";

export default function IconButton({icon, label, ...props}) {
    return (
        <Touchable aria-label={label} style={styles.button} {...props}>
            <Icon name={icon} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {alignItems: "center"},
});
