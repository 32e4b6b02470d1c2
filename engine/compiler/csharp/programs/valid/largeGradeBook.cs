using System;
using System.Collections.Generic;
using System.Linq;
using System.Text;
using System.Threading.Tasks;

namespace School
{
    struct Mark
    {
        public string Subject;
        public float Score;
    }

    class Student
    {
        public static int Count;
        internal string name;
        internal Mark[] marks;

        static Student()
        {
            Console.WriteLine("The register is open");
        }

        public Student(string name, params float[] scores)
        {
            string[] subjects = { "Maths", "Physics", "Art" };
            this.name = name;
            marks = new Mark[scores.Length];
            for (int i = 0; i < scores.Length; i++)
            {
                Mark mark;
                mark.Subject = subjects[i];
                mark.Score = scores[i];
                marks[i] = mark;
            }
            Count += 1;
        }

        public void Summarize(out float average, out char grade)
        {
            float total = 0.0F;
            foreach (Mark mark in marks) total = total + mark.Score;
            average = total / marks.Length;
            switch ((int)average / 10)
            {
                case 10:
                case 9: grade = 'A'; break;
                case 8: grade = 'B'; break;
                case 7: { grade = 'C'; break; }
                default: grade = 'F'; break;
            }
        }
    }

    class Program
    {
        static void Main(string[] args)
        {
            List<Student> students = new List<Student>();
            Console.Write("How many students? ");
            int count = Convert.ToInt32(Console.ReadLine());
            while (students.Count < count)
            {
                string[] fields = Console.ReadLine().Split(new char[] { ',', ';' });
                try
                {
                    students.Add(new Student(fields[0].Trim(), fields.Skip(1).Select(Convert.ToSingle).ToArray()));
                }
                catch (FormatException)
                {
                    Console.ForegroundColor = ConsoleColor.Red;
                    Console.WriteLine("Skipping {0}", fields[0]);
                    Console.ResetColor();
                }
            }

            Console.WriteLine("{0,-10} {1,8} {2,5}", "Name", "Average", "Grade");
            students.Sort(delegate (Student a, Student b) { return String.Compare(a.name, b.name); });
            foreach (Student student in students)
            {
                float average;
                char grade;
                student.Summarize(out average, out grade);
                Console.WriteLine("{0,-10} {1,8:0.00} {2,5} " + average, student.name, average, grade);
            }
            var best = (from student in students from mark in student.marks orderby mark.Score descending select new { student.name, mark.Subject }).First();
            Console.WriteLine(Student.Count + " students; best: " + best);
        }
    }
}
