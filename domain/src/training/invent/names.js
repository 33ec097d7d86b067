// Parts from which people, groups and villages are invented, each in both scripts.
import { foldName } from "../../values/index.js";

const pairs = (text) => text.split(/,\s+/).map((pair) => pair.split(" "));

// Women's names come from the practice ID registry. These are its words.
const WOMEN = pairs(`Asha आशा, Babita बबीता, Basanti बसंती, Chanda चंदा, Durga दुर्गा, Geeta गीता, Guddi गुड्डी,
  Hema हेमा, Indu इंदु, Janki जानकी, Jyoti ज्योति, Kanti कांति, Kiran किरण, Kusum कुसुम, Lakshmi लक्ष्मी, Leela लीला,
  Madhu मधु, Malti मालती, Meena मीना, Munni मुन्नी, Neelam नीलम, Nirmala निर्मला, Parvati पार्वती, Pushpa पुष्पा,
  Radha राधा, Rani रानी, Renu रेनू, Rukhsana रुखसाना, Salma सलमा, Sangeeta संगीता, Sarita सरिता, Seema सीमा,
  Shanti शांति, Sushila सुशीला, Uma उमा, Urmila उर्मिला, Devi देवी, Kumari कुमारी, Bai बाई, Begum बेगम, Mahto महतो,
  Munda मुंडा, Oraon उरांव, Paswan पासवान, Sahu साहू, Soren सोरेन, Yadav यादव`);
const MEN = pairs(`Ajay अजय, Anil अनिल, Ashok अशोक, Dinesh दिनेश, Gopal गोपाल, Hari हरि, Kailash कैलाश, Mahesh महेश,
  Manoj मनोज, Mohan मोहन, Naresh नरेश, Rajesh राजेश, Ramesh रमेश, Sanjay संजय, Suresh सुरेश, Vijay विजय`);
const MENS_SECOND_NAMES = pairs("Lal लाल, Prasad प्रसाद, Kumar कुमार");
const GROUPS = pairs(`Chameli चमेली, Champa चंपा, Deepak दीपक, Ekta एकता, Ganga गंगा, Gulab गुलाब, Jagriti जागृति,
  Kamal कमल, Kaveri कावेरी, Narmada नर्मदा, Pragati प्रगति, Prerna प्रेरणा, Roshni रोशनी, Sahara सहारा, Saheli सहेली,
  Sangam संगम, Savera सवेरा, Shakti शक्ति, Suraj सूरज, Tulsi तुलसी, Udaan उड़ान, Ujala उजाला, Unnati उन्नति,
  Vikas विकास, Yamuna यमुना`);
const GROUP_KINDS = pairs("Mahila महिला, Aajeevika आजीविका, Nari नारी, Sakhi सखी");
const VILLAGES = pairs(`Amwara अमवारा, Belgarh बेलगढ़, Imlipur इमलीपुर, Jamunia जमुनिया, Kusumpur कुसुमपुर,
  Mahuatoli महुआटोली, Neemgaon नीमगांव, Palasdih पलासडीह, Peepalia पीपलिया, Semalpur सेमलपुर`);

const WORDS = [...WOMEN, ...MEN, ...MENS_SECOND_NAMES, ...GROUPS, ...GROUP_KINDS, ...VILLAGES];
const DEVANAGARI = new Map(WORDS);
const LATIN = new Map(WORDS.map(([latin, devanagari]) => [foldName(devanagari), foldName(latin)]));

const latin = ([word]) => word;

export const inventMan = (random) => `${latin(random.pick(MEN))} ${latin(random.pick(MENS_SECOND_NAMES))}`;

export const inventVillage = (random) => latin(random.pick(VILLAGES));

/** Gives a function that names one CBO after another, repeating a name only after a hundred. */
export function cboNamer(random) {
  const [firsts, kinds] = [random.sample(GROUPS, GROUPS.length), random.sample(GROUP_KINDS, GROUP_KINDS.length)];
  let named = 0;
  return (type) => {
    const place = named++;
    return `${latin(firsts[place % firsts.length])} ${latin(kinds[place % kinds.length])} ${type}`;
  };
}

export const inDevanagari = (name) => name.replace(/\S+/g, (word) => DEVANAGARI.get(word) ?? word);

/** An invented name as it is compared: she may type it in either script. */
export const inEitherScript = (name) => foldName(name).replace(/\S+/g, (word) => LATIN.get(word) ?? word);
