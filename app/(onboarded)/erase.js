import EraseForm from "@/components/settings/EraseForm";
import {eraseAll} from "@/store/gradebook";

export default function Erase() {
    return <EraseForm onErase={eraseAll} />;
}
