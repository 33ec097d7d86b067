// Starting points for a quarter's KPIs. They are our own examples, not any mission's official targets.
// `key` finds a KPI's name in the app's language files; `measure` is the figure that the app can suggest for it.

const measured = (key, target, weight_pct) => ({ key, measure: key, target, weight_pct });

export const KPI_TEMPLATES = {
  resource_person: [
    measured("meetings_recorded", 60, 25),
    measured("meetings_on_time", 90, 25),
    measured("profiles_first_time", 80, 20),
    { key: "repaid_on_time", target: 95, weight_pct: 20 },
    measured("modules_delivered", 6, 10),
  ],
  bookkeeper: [
    measured("meetings_recorded", 60, 40),
    measured("meetings_on_time", 95, 40),
    { key: "audit_errors", target: 3, weight_pct: 20, lower_is_better: true },
  ],
  new_recruit: [
    measured("test_marks", 75, 50),
    measured("tasks_on_time", 80, 30),
    measured("meetings_recorded", 6, 20),
  ],
};
