import {memo} from "react";
import IconButton from "@/components/inputs/IconButton";
import SwipeToDelete from "@/components/lists/SwipeToDelete";
import {goTo} from "@/components/navigation/go";
import {attempt} from "@/components/overlays/attempt";
import {showSheet} from "@/components/overlays/overlays";
import AppText from "@/components/ui/AppText";
import {formatDate} from "@/lib/common/dates";
import {formatPlain} from "@/lib/common/numbers";
import GradeRow from "./GradeRow";

export default memo(function AssessmentRow({assessment, onSave, onDelete}) {
    const {id, name, weight, mark, date} = assessment;
    const detail = `${formatPlain(weight)}% · ${formatDate(date)}`;
    const href = `/assessment/${id}/edit`;
    const handleDelete = () => onDelete(assessment);

    function showActions() {
        const clear = () => attempt(() => onSave({...assessment, mark: null}));
        showSheet({
            title: name,
            detail,
            actions: [
                {
                    icon: "create-outline",
                    label: mark === null ? "Enter mark" : "Change mark",
                    onPress: goTo(`${href}?focus=mark`),
                },
                ...(mark === null
                    ? []
                    : [{icon: "hourglass-outline", label: "Set back to pending", onPress: clear, inPlace: true}]),
                {icon: "pencil", label: "Edit", onPress: goTo(href)},
                {icon: "trash", label: "Delete", onPress: handleDelete},
            ],
        });
    }

    return (
        <SwipeToDelete onDelete={handleDelete}>
            {(swiping) => (
                <GradeRow
                    title={name}
                    detail={detail}
                    mark={mark}
                    {...(mark === null && {figure: <AppText variant="detail">pending</AppText>})}
                    accessory={
                        <IconButton icon="ellipsis-vertical" label={`Actions for ${name}`} onPress={showActions} />
                    }
                    disabled={swiping}
                    onPress={goTo(href)}
                />
            )}
        </SwipeToDelete>
    );
});
