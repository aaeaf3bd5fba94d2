import {memo} from "react";
import {formatDate} from "../../lib/dates";
import {formatPlain} from "../../lib/numbers";
import AppText from "../AppText";
import {attempt} from "../attempt";
import IconButton from "../inputs/IconButton";
import GradeRow from "../lists/GradeRow";
import SwipeToDelete from "../lists/SwipeToDelete";
import {goTo} from "../navigation";
import {showSheet} from "../overlays/overlays";

export default memo(function AssessmentRow({assessment, settings, onSave, onDelete}) {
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
                    settings={settings}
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
