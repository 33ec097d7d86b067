// Modules on a group's five habits. Each line of `objectives` and `notes` is one point.

export const habitModules = {
  norms: {
    gaps: ["meetings", "saving"],
    duration_minutes: 90,
    title: "Our group and its rules",
    objectives: `Say in her own words why the group exists.
Agree the day, the saving and the fine, and write them down.`,
    notes: `Pass round one stick and ask someone to break it, then a bundle of sticks. Ask what this says about a group.
Let each woman name one thing that she cannot do alone. List them where all can see.
Name the five habits: meeting, saving, lending, repaying and writing the books. Ask which is weakest here.
Decide the rules by a show of hands. The poorest member must be able to keep every one.
Write the rules in the minutes book and read them aloud.`,
    title_hi: "हमारा समूह और उसके नियम",
    objectives_hi: `अपने शब्दों में बताना कि समूह क्यों बना है।
बैठक का दिन, बचत और जुर्माना तय करके लिखना।`,
    notes_hi: `एक लकड़ी तोड़ने को दें, फिर लकड़ियों का गट्ठर। पूछें कि इससे समूह के बारे में क्या पता चलता है।
हर महिला एक ऐसा काम बताए जो वह अकेले नहीं कर सकती। सबके सामने सूची बनाएँ।
पंचसूत्र बताएँ: बैठक, बचत, लेन-देन, वापसी और हिसाब। पूछें कि यहाँ कौन-सा सबसे कमज़ोर है।
हाथ उठाकर नियम तय करें। नियम ऐसे हों कि सबसे गरीब सदस्य भी निभा सके।
नियम कार्यवाही पुस्तिका में लिखें और पढ़कर सुनाएँ।`,
  },
  meetings: {
    gaps: ["meetings"],
    duration_minutes: 60,
    title: "Meetings worth coming to",
    objectives: `Run a meeting in a fixed order within an hour.
Find out why members stay away, and remove one cause.`,
    notes: `Read out the attendance of the last few meetings without blaming anyone.
Ask what makes it hard to come: the hour, the place, farm work or objections at home.
Act out a meeting in order: roll call, savings, repayments, loans, decisions, counting the cash, signing.
Give a different member the chair each time, and keep ten minutes for a subject other than money.
Pair up neighbours who will call for each other on the day.`,
    title_hi: "ऐसी बैठक जिसमें सब आएँ",
    objectives_hi: `तय क्रम से एक घंटे में बैठक चलाना।
सदस्यों के न आने का कारण जानना और एक कारण दूर करना।`,
    notes_hi: `किसी को दोष दिए बिना पिछली कुछ बैठकों की हाज़िरी पढ़ें।
पूछें कि आने में क्या कठिनाई है: समय, जगह, खेत का काम या घर की रोक।
बैठक का अभ्यास क्रम से करें: हाज़िरी, बचत, वापसी, ऋण, निर्णय, नकद गिनना, हस्ताक्षर।
हर बार अलग सदस्य अध्यक्षता करे, और दस मिनट पैसे से अलग किसी विषय के लिए रखें।
पड़ोसिनों की जोड़ी बनाएँ जो बैठक के दिन एक-दूसरे को बुलाएँ।`,
  },
  saving: {
    gaps: ["saving"],
    duration_minutes: 60,
    title: "Saving at every meeting",
    objectives: `Work out what a small saving becomes in a year.
Plan how to save in the lean months.`,
    notes: `Drop one pebble in a pot for each meeting of the year. Count what one member, and then the whole group, would hold.
Draw the twelve months on the ground and mark those in which money is short.
Ask regular savers how they put the money aside before it is spent.
If many miss their saving, lower the amount rather than let the habit go.
Have each member check her passbook against the register.`,
    title_hi: "हर बैठक में बचत",
    objectives_hi: `हिसाब लगाना कि छोटी बचत साल भर में कितनी हो जाती है।
तंगी के महीनों में बचत की योजना बनाना।`,
    notes_hi: `साल की हर बैठक के लिए मटके में एक कंकड़ डालें। गिनें कि एक सदस्य और पूरे समूह के पास कितना होगा।
ज़मीन पर बारह महीने बनाएँ और तंगी वाले महीनों पर निशान लगाएँ।
नियमित बचत करने वालों से पूछें कि वे खर्च से पहले पैसा कैसे अलग रखती हैं।
कई सदस्य बचत न दे पाएँ तो राशि घटाएँ, आदत न छोड़ें।
हर सदस्य अपनी पासबुक का रजिस्टर से मिलान करे।`,
  },
  lending: {
    gaps: ["lending"],
    duration_minutes: 90,
    title: "Lending fairly within the group",
    objectives: `Decide who borrows first when money is short.
Ask the right questions before agreeing a loan.`,
    notes: `Show how much lies idle in the cash box and the bank, and what it would earn if lent.
Tell of three requests, for medicine, a goat and a festival, with money for only two. Let the group choose and say why.
Practise three questions: what is it for, what will repay it, and how much can she pay each month?
List who has never borrowed, and ask her why.
Agree that loans are decided and paid out only in the meeting.`,
    title_hi: "समूह में निष्पक्ष लेन-देन",
    objectives_hi: `पैसा कम हो तो तय करना कि ऋण पहले किसे मिले।
ऋण देने से पहले सही सवाल पूछना।`,
    notes_hi: `दिखाएँ कि बक्से और बैंक में कितना पैसा पड़ा है और ऋण देने पर उससे कितनी आय होती।
तीन माँगें रखें: दवा, बकरी और त्योहार; पैसा केवल दो के लिए है। समूह चुने और कारण बताए।
तीन सवालों का अभ्यास करें: ऋण किसलिए है, किससे लौटेगा, और हर महीने कितना दे सकेगी?
जिन्होंने कभी ऋण नहीं लिया उनकी सूची बनाएँ और कारण पूछें।
तय करें कि ऋण का निर्णय और भुगतान केवल बैठक में होगा।`,
  },
  repayment: {
    gaps: ["repayment"],
    duration_minutes: 90,
    title: "Repaying on time",
    objectives: `Know her own instalment and its due date.
Agree a catch-up plan for each late loan.`,
    notes: `Pass a bowl of grain round the circle. When one woman keeps it, ask who is left waiting.
Use one real schedule to show that interest is paid first, and that it grows while a loan is late.
Read out what is due this month. Speak to late borrowers privately first, and never shame anyone.
Tell apart a member who cannot pay from one who will not. Agree small amounts on fixed dates with each.
Write each plan in the minutes and check it at the next meeting.`,
    title_hi: "समय पर ऋण वापसी",
    objectives_hi: `अपनी किस्त और उसकी तारीख जानना।
हर बकाया ऋण को चुकाने की योजना बनाना।`,
    notes_hi: `घेरे में अनाज का कटोरा घुमाएँ। एक महिला उसे रोक ले तो पूछें कि कौन इंतज़ार करती रह गई।
एक असली किस्त-सूची से दिखाएँ कि पहले ब्याज कटता है और देरी से ब्याज बढ़ता है।
इस महीने की देय राशि पढ़ें। देर करने वालों से पहले अकेले में बात करें, किसी को शर्मिंदा न करें।
समझें कि कौन दे नहीं पा रही और कौन देना नहीं चाहती। हर एक से तय तारीखों पर छोटी रकम तय करें।
हर योजना कार्यवाही में लिखें और अगली बैठक में जाँचें।`,
  },
  bookkeeping: {
    gaps: ["bookkeeping"],
    duration_minutes: 180,
    title: "Writing and checking the books",
    objectives: `Enter one meeting in the minutes, cash book and passbooks.
Check that the cash in the box agrees with the book.`,
    notes: `Lay out the group's books and let members say what each is for.
Hold a pretend meeting with paper money. Two members write while the others watch.
Work out the closing cash: opening cash, plus receipts, less payments. Count the box and compare.
Hide one wrong entry and let the group find it. Correct it with one line and initials, never by rubbing out.
Agree that the books are written in the meeting and read aloud before anyone signs.`,
    title_hi: "हिसाब लिखना और जाँचना",
    objectives_hi: `एक बैठक को कार्यवाही, रोकड़ बही और पासबुक में लिखना।
बक्से के नकद का बही से मिलान करना।`,
    notes_hi: `समूह की सभी पुस्तिकाएँ सामने रखें और सदस्यों से हर एक का काम पूछें।
कागज़ के नोटों से अभ्यास बैठक करें। दो सदस्य लिखें, बाकी देखें।
अंतिम नकद निकालें: शुरू का नकद, जोड़ प्राप्तियाँ, घटा भुगतान। बक्सा गिनकर मिलाएँ।
एक गलत प्रविष्टि छिपाएँ और समूह से ढुँढवाएँ। एक रेखा खींचकर और हस्ताक्षर करके सुधारें, मिटाएँ नहीं।
तय करें कि हिसाब बैठक में ही लिखा जाएगा और हस्ताक्षर से पहले पढ़ा जाएगा।`,
  },
};
