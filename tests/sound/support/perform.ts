export * from "../../../tools/phone-engine/perform";
