import {memo} from "react";
import Button from "@/components/inputs/Button";
import {goTo} from "@/components/navigation/go";

export default memo(function ReportCardButton({yearId}) {
    const href = yearId ? `/report-card?yearId=${yearId}` : "/report-card";
    return <Button secondary label="Add a past report card" onPress={goTo(href)} />;
});
