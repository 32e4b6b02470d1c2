var team = new Team { Name = "Blue", Members = { "Ada", "Bob" }, Scores = { ["Ada"] = 3 }, Leader = { Age = 30 } };
List<Team> teams = new() { team, new() { Name = "Red" } };
Console.WriteLine($"{teams[1].Name} {team.Members.Count} {team.Scores["Ada"]} {team.Leader.Age}");

class Person { public int Age; }
class Team
{
    public string Name { get; set; }
    public List<string> Members { get; } = new List<string>();
    public Dictionary<string, int> Scores = new();
    public Person Leader { get; } = new();
}
