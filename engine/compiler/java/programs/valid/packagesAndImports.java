package com.example.app;

import static java.lang.Math.*;
import static java.lang.System.out;
import java.io.File;
import java.util.List;
import java.util.Map.Entry;

public class Main {
    static class Stack {
        int top = 1;
    }

    public static void main(String[] args) {
        out.println(max(abs(-3), 2) * PI);
        List<Entry<String, Integer>> entries = new java.util.ArrayList<>();
        entries.add(new java.util.AbstractMap.SimpleEntry<>("k", 1));
        out.println(entries);
        out.println(new com.example.app.Main.Stack().getClass().getName());
    }
}
