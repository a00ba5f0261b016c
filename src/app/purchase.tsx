export { PurchaseScreen as default } from "../features/pro/PurchaseScreen";
