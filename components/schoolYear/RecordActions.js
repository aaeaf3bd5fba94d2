import {memo} from "react";
import {confirmDelete} from "@/components/deletion/confirmDelete";
import IconButton from "@/components/inputs/IconButton";
import {goTo} from "@/components/navigation/go";
import {showSheet} from "@/components/overlays/overlays";

/** The button at the end of a year's or a semester's (`what`) row. */
export default memo(function RecordActions({what, record}) {
    function handlePress() {
        showSheet({
            title: record.name,
            actions: [
                {icon: "pencil", label: "Rename or move", onPress: goTo(`/${what}/${record.id}/edit`)},
                {icon: "trash", label: "Delete", onPress: () => confirmDelete(`${what}s`, record)},
            ],
        });
    }

    return <IconButton icon="ellipsis-vertical" label={`Actions for ${record.name}`} onPress={handlePress} />;
});
