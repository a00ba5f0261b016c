export const format = {
  today: "Today",
  tomorrow: "Tomorrow",
  yesterday: "Yesterday",
  twelveHourTime: (time: string, isAfternoon: boolean): string =>
    `${time} ${isAfternoon ? "PM" : "AM"}`,
};
