import {confirmDelete} from "../confirmDelete";
import IconButton from "../inputs/IconButton";
import {goTo} from "../navigation";
import {showSheet} from "../overlays/overlays";

/** The button at the end of a year's or a semester's (`what`) row. */
export default function RecordActions({what, record, deletion}) {
    function handlePress() {
        showSheet({
            title: record.name,
            actions: [
                {icon: "pencil", label: "Rename or move", onPress: goTo(`/${what}/${record.id}/edit`)},
                {icon: "trash", label: "Delete", onPress: () => confirmDelete(deletion, `${what}s`, record)},
            ],
        });
    }

    return <IconButton icon="ellipsis-vertical" label={`Actions for ${record.name}`} onPress={handlePress} />;
}
