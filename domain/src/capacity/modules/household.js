// Modules on a member's own money, work and standing.

export const householdModules = {
  budgeting: {
    gaps: ["money", "saving"],
    duration_minutes: 120,
    title: "Managing my own money",
    objectives: `Draw up a month's budget for her household.
Use her own bank account safely.`,
    notes: `Give each woman twenty seeds as a month's income. She shares them among food, school, health, debts and saving.
Take five seeds away for an illness. Ask what she would cut, and what would have helped.
Compare what a loan of ₹1,000 costs in a year from the group and from a moneylender.
Practise filling in a deposit slip and reading a passbook.
Act out a caller who asks for her PIN or one-time code. The answer is always no.`,
    title_hi: "अपने पैसे का प्रबंधन",
    objectives_hi: `घर का एक महीने का बजट बनाना।
अपना बैंक खाता सुरक्षित ढंग से चलाना।`,
    notes_hi: `हर महिला को महीने की आय के रूप में बीस बीज दें। वह उन्हें भोजन, पढ़ाई, इलाज, कर्ज़ और बचत में बाँटे।
बीमारी के लिए पाँच बीज हटा लें। पूछें कि वह क्या घटाएगी और किस चीज़ से मदद मिलती।
तुलना करें कि ₹1,000 का ऋण साल भर में समूह से और साहूकार से कितने का पड़ता है।
जमा पर्ची भरने और पासबुक पढ़ने का अभ्यास करें।
फ़ोन पर पिन या ओटीपी माँगने वाले का नाटक करें। जवाब हमेशा "नहीं" है।`,
  },
  credit_plan: {
    gaps: ["lending", "livelihood"],
    duration_minutes: 180,
    title: "Making a micro credit plan",
    objectives: `Say what her household would invest in and how it would repay.
Put the members' plans in order of need.`,
    notes: `With each member, list her household's earners, assets, yearly income, spending and debts.
Ask for one investment: its cost, what she can put in, and when it starts to earn.
Check that the instalment fits what is left in her leanest month.
Rank the plans in the open, the most vulnerable households first.
Add them up, take off the group's own funds, and resolve to ask the VO or the bank for the rest.`,
    title_hi: "सूक्ष्म ऋण योजना बनाना",
    objectives_hi: `बताना कि परिवार किसमें पैसा लगाएगा और कैसे लौटाएगा।
सदस्यों की योजनाओं को ज़रूरत के क्रम में रखना।`,
    notes_hi: `हर सदस्य के साथ परिवार के कमाने वालों, संपत्ति, सालाना आय, खर्च और कर्ज़ की सूची बनाएँ।
एक निवेश पूछें: लागत कितनी है, वह खुद कितना लगाएगी और कमाई कब शुरू होगी।
जाँचें कि सबसे तंग महीने में भी किस्त निकल सकेगी।
सबके सामने योजनाओं का क्रम तय करें; सबसे कमज़ोर परिवार पहले।
कुल जोड़ें, समूह का अपना कोष घटाएँ और बाकी ग्राम संगठन या बैंक से माँगने का प्रस्ताव करें।`,
  },
  livelihood: {
    gaps: ["livelihood", "money"],
    duration_minutes: 150,
    title: "Choosing and costing a livelihood",
    objectives: `Work out the profit of one activity, counting her own time.
Choose a small first step to try.`,
    notes: `List what the village buys from outside, and what members already know how to make or grow.
Cost one activity together: materials, travel, interest and days of work. Take that from the sales.
Ask what could go wrong, and what the loss would be.
Invite a woman who runs such a business to tell of her first year.
Each member names one thing to find out at the next market before she borrows.`,
    title_hi: "आजीविका चुनना और लागत निकालना",
    objectives_hi: `अपनी मेहनत जोड़कर एक काम का मुनाफ़ा निकालना।
आज़माने के लिए एक छोटा पहला कदम चुनना।`,
    notes_hi: `सूची बनाएँ कि गाँव बाहर से क्या खरीदता है और सदस्य क्या बनाना या उगाना जानती हैं।
मिलकर एक काम की लागत निकालें: सामान, आना-जाना, ब्याज और काम के दिन। इसे बिक्री में से घटाएँ।
पूछें कि क्या गड़बड़ हो सकती है और कितना नुकसान होगा।
ऐसा काम करने वाली किसी महिला को बुलाकर उसके पहले साल का अनुभव सुनें।
हर सदस्य एक बात बताए जो वह ऋण लेने से पहले अगले हाट में पता करेगी।`,
  },
  voice: {
    gaps: ["voice", "mobility"],
    duration_minutes: 120,
    title: "A say at home, and time of her own",
    objectives: `See how work and decisions are shared in her household.
Practise asking for one change.`,
    notes: `Agree first that what is said stays in the room, and that anyone may stay silent.
Draw a woman's day and a man's day, hour by hour, and compare the rest that each gets.
Sort household decisions into three heaps: hers, his and shared. Ask which she would like to move.
In pairs, rehearse a calm request. Each woman judges for herself whether it is safe to make.
Plan one trip together, to the bank, the market or the block office.`,
    title_hi: "घर में अपनी बात और अपना समय",
    objectives_hi: `देखना कि घर में काम और निर्णय कैसे बँटे हैं।
एक बदलाव के लिए कहने का अभ्यास करना।`,
    notes_hi: `पहले तय करें कि यहाँ की बात बाहर नहीं जाएगी और कोई चाहे तो चुप रह सकती है।
महिला और पुरुष का दिन घंटे-घंटे बनाएँ और दोनों के आराम की तुलना करें।
घर के निर्णयों को तीन ढेरों में बाँटें: महिला के, पुरुष के और साझा। पूछें कि वह किसे बदलना चाहेगी।
जोड़ियों में शांति से अपनी बात कहने का अभ्यास करें। कहना सुरक्षित है या नहीं, यह हर महिला खुद तय करे।
बैंक, बाज़ार या ब्लॉक कार्यालय साथ जाने की एक योजना बनाएँ।`,
  },
  health: {
    gaps: ["social_action", "voice"],
    duration_minutes: 90,
    title: "Health, food and clean water",
    objectives: `Know where and when the village's health services are given.
Choose one health matter for the group to act on.`,
    notes: `Invite the ASHA or the anganwadi worker, and leave medical questions to her.
Add up what members borrowed for illness in the past year.
Lay out a day's meal from local foods. Ask who at home eats last, and what is left for her.
Walk to the drinking water source and note what could make it dirty.
Choose one action, who will lead it, and the meeting at which she reports.`,
    title_hi: "सेहत, भोजन और साफ़ पानी",
    objectives_hi: `जानना कि गाँव में स्वास्थ्य सेवाएँ कहाँ और कब मिलती हैं।
समूह के काम के लिए सेहत का एक मुद्दा चुनना।`,
    notes_hi: `आशा या आंगनवाड़ी कार्यकर्ता को बुलाएँ और इलाज के सवाल उन्हीं पर छोड़ें।
जोड़ें कि पिछले साल सदस्यों ने बीमारी के लिए कितना ऋण लिया।
स्थानीय चीज़ों से एक दिन की थाली सजाएँ। पूछें कि घर में आखिर में कौन खाता है और उसके लिए क्या बचता है।
पीने के पानी के स्रोत तक जाएँ और देखें कि वह किससे गंदा हो सकता है।
एक काम चुनें, उसकी अगुआ तय करें और यह भी कि वह किस बैठक में रिपोर्ट देगी।`,
  },
};
